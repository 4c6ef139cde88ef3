export const map = {
  pin: "Pin",
  myLocation: "My location",
  reportLabel: "%{number} %{title}, priority %{priority}",
  clusterLabel: "%{reports}, highest priority %{priority}",
  openReport: "Open report",
  nextAtSpot: "Next at this spot · %{position} of %{total}",
  empty: "No reports yet. They appear here as soon as someone makes one.",
  emptyCreate: "No reports yet. Create the first one.",
  noMatch: "No reports match. Clear the filters.",
  loading: "Downloading reports…",
  activeFilters: "Filters · %{count}",
  team: {
    count: "%{count} in the field",
    title: "In the field",
    empty: "Nobody has shared a position in the last 8 hours.",
    markerLabel: "%{name}, last seen %{age}",
    now: "now",
    minutes: "%{minutes} min",
    hours: "%{hours} h",
  },
  sharing: {
    shared: "Position shared",
    notShared: "Position not shared",
    on: "You share your position while Berm is open.",
    off: "You do not share your position. Turn it on in your account.",
    blocked: "Your position is not shared, because location access is off.",
  },
  location: {
    denied: {
      title: "Location access is off",
      description:
        "Allow location in your phone's settings to see where you are. The map works without it.",
    },
    unavailable: {
      title: "Your location was not found",
      description: "Check that location is turned on, move into the open and try again.",
    },
  },
  picker: {
    title: "Pick the location",
    placeHint: "Tap the map to place the pin.",
    moveHint: "Tap the map, or hold and drag the pin.",
    noPin: "No pin yet",
    confirm: "Use this location",
  },
};
