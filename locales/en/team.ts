export const team = {
  title: "Team",
  profile: "Team member",
  you: "you",
  search: "Search name or role",
  noMatch: "Nobody matches your search",
  emptyTitle: "It's just you so far",
  emptyDescription: "Invite your crew to report and plan work together.",
  removed: "This person is no longer in the team",
  backToTeam: "Back to the team",
  status: { invited: "Invited", active: "Active", disabled: "Disabled", expired: "Expired" },
  roleDescription: {
    admin: "Everything, including the team and settings",
    manager: "Runs projects, assigns work and exports",
    inspector: "Logs findings, verifies work and closes reports",
    planner: "Schedules reports with a date and a person",
    field: "Carries out assigned work and reports damage",
    viewer: "Reads the dashboard and map, and exports",
  },
  role: {
    title: "Role",
    change: "Change role",
    changed: "Role changed to %{role}",
    yoursChanged: "Your role is now %{role}.",
    selfDemotion: "You will lose your admin rights.",
  },
  invite: {
    title: "Invite someone",
    email: "E-mail address",
    emailHint: "They get a link that signs them in. It works for %{days} days.",
    send: "Send invitation",
    sent: "Invitation sent to %{email}",
  },
  invitation: {
    title: "Invitation",
    expires: "Valid until %{time}",
    expired: "Expired: %{time}",
    sentBy: "Sent by %{name}",
    resend: "Resend invitation",
    revoke: "Withdraw invitation",
    revokeTitle: "Withdraw this invitation?",
    revokeConsequence: "The link sent to %{email} stops working. You can invite them again later.",
    revokeConfirm: "Withdraw",
    revoked: "Invitation withdrawn",
  },
  work: {
    title: "Unfinished work",
    empty: "Nothing to do right now",
    all: "All assigned reports",
  },
  reassign: {
    action: "Hand over unfinished work",
    title: {
      one: "Hand over 1 unfinished report",
      other: "Hand over %{count} unfinished reports",
    },
    done: { one: "1 report handed over", other: "%{count} reports handed over" },
  },
  disable: {
    action: "Disable member",
    title: "Disable %{name}?",
    consequence:
      "They are signed out at once and can no longer see or send anything. Their reports stay, and you can enable them again.",
    keep: "Leave with %{name}",
    confirm: "Disable",
    done: "%{name} is disabled",
  },
  enable: { action: "Enable member", done: "%{name} can sign in again" },
  join: {
    title: "Invitation",
    heading: "Join %{organisation}",
    invitedBy: "Invited by %{name}",
    email: "Your sign-in address",
    accept: "Accept invitation",
    switchAccount:
      "You are signed in as %{email}. Accepting signs that account out; its unsent work stays on this phone.",
    continue: "Continue to Berm",
    refusal: {
      invitation_not_found: {
        title: "This link no longer works",
        description:
          "The invitation was withdrawn or replaced. Use the newest e-mail, or ask your admin.",
      },
      invitation_expired: {
        title: "This invitation has expired",
        description: "Ask your admin to send it again.",
      },
      invitation_used: {
        title: "This invitation was already used",
        description: "From now on, you sign in with your e-mail address.",
      },
      already_member: {
        title: "You already belong to an organisation",
        description:
          "An e-mail address can be in one organisation at a time. Ask for an invitation to another address.",
      },
    },
  },
};
