export const settings = {
  title: "Account",
  offline: "Offline · only theme and language can be changed",
  profile: {
    group: "Profile",
    name: "Name",
    changeName: "Change your name",
    nameSaved: "Name saved",
    email: "E-mail",
  },
  notifications: {
    group: "Notifications",
    assignments: "Assignments",
    assignmentsHint: "When a report is assigned to you",
    comments: "Comments",
    commentsHint: "On reports that are assigned to you",
    denied: "This phone gets no notifications from Berm. Open settings",
  },
  location: {
    group: "Location",
    title: "Share my location",
    hint: "Colleagues see your last position on the map. Sent only while Berm is open.",
    offForOrganisation: "Your organisation has switched location sharing off.",
    deniedTitle: "Berm cannot see your location",
    deniedDescription: "Allow location for Berm in your phone's settings, then switch this on.",
  },
  display: {
    group: "This phone",
    theme: "Theme",
    system: "Same as phone",
    light: "Light",
    dark: "Dark",
    language: "Language",
    languageHint: "Your e-mails and notifications use it too.",
  },
  passkeys: {
    title: "Passkeys",
    hint: "Sign in with your fingerprint or face",
    emptyTitle: "No passkeys yet",
    emptyDescription:
      "With a passkey you sign in with your fingerprint, face or screen lock, without waiting for a code.",
    unsupported: "This phone does not support passkeys.",
    add: "Add a passkey",
    addedToast: "Passkey added",
    refusedByPhone:
      "No passkey was added. This phone may have one already, or needs a screen lock.",
    added: "Added %{time}",
    lastUsed: "Last used %{time}",
    neverUsed: "Not used yet",
    removeLabel: "Remove the passkey added %{time}",
    removeTitle: "Remove this passkey?",
    removeDescription: "It will no longer sign you in. You can always sign in with a code.",
    remove: "Remove passkey",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out of Berm?",
    description: "You need a connection to sign in again.",
    unsent: {
      one: "1 change has not been sent. It stays on this phone and is sent when you sign in again.",
      other:
        "%{count} changes have not been sent. They stay on this phone and are sent when you sign in again.",
    },
  },
  deletion: {
    action: "Delete account",
    account: {
      title: "Delete your account?",
      description:
        "Your name and e-mail address are erased. Your reports and comments stay, under “Former member”. This cannot be undone.",
      confirm: "Delete my account",
    },
    organisation: {
      title: "Delete %{organisation} too?",
      description:
        "You are its only active member, so the organisation is deleted with your account: all its reports, photos and projects. This cannot be undone.",
      confirm: "Delete everything",
    },
    unsent: {
      one: "1 change that has not been sent is lost.",
      other: "%{count} changes that have not been sent are lost.",
    },
    typeName: "Type the organisation's name",
    nameMismatch: "Type “%{organisation}” to confirm.",
    done: "Your account was deleted",
  },
};
