export const organisation = {
  offline: "You are offline. Changing these settings needs a connection.",
  name: "Name",
  rename: "Change name",
  nameHint: "Shown in the app, invitations and exports.",
  timeZone: "Time zone",
  timeZoneHint: "It decides when a day starts for due dates, the dashboard and exports.",
  mapCenter: "Default map centre",
  mapCenterHint: "Where maps open without a location",
  locationSharing: "Location sharing",
  locationSharingHint:
    "Members can choose to show their position while Berm is open. Switching off erases all positions.",
  logo: {
    title: "Logo",
    hint: "Shown on your PDF exports",
    choose: "Choose a logo",
    replace: "Replace logo",
    remove: "Remove logo",
    removeConsequence: "New PDF exports will show only your organisation's name.",
    removeConfirm: "Remove",
    permissionDenied: "Berm needs access to your photos to choose a logo. Open settings",
  },
};
