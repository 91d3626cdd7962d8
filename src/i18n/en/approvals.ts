export const approvals = {
  vendorStatus: {
    pending: "Pending",
    approved: "Active",
    denied: "Denied",
    suspended: "Suspended",
    locked: "Locked out",
  },
  expiry: {
    personalDocument: "{{ownerName}}’s {{typeName}}",
    endsToday: "{{documentName}} ends today",
    endsInDays_one: "{{documentName}} ends tomorrow",
    endsInDays_other: "{{documentName}} ends in {{count}} days",
    validThrough: "It’s valid through {{date}}.",
    locksOut_one: "{{facilityName}} locks you out on {{date}}.",
    locksOut_other: "{{count}} facilities lock you out on {{date}}.",
    renewalSubmitted: "The renewal is waiting for review.",
    uploadRenewal: "Upload renewal",
    showMore_one: "Show {{count}} more warning",
    showMore_other: "Show {{count}} more warnings",
  },
  lock: {
    cause: "{{documentName}} expired {{date}}.",
    coworkerCause: "A coworker’s document expired.",
    facility: {
      title: "Locked out",
      renewalSubmitted: "Approve the renewal to lift the lock.",
      renewalMissing: "The lock lifts once they upload a renewal and you approve it.",
    },
    vendor: {
      title: "Locked out of {{facilityName}}",
      renewalSubmitted: "The renewal is waiting for review.",
      renewalMissing: "Nobody from your company can enter until a renewal is approved.",
    },
  },
};

export const approvalsErrors = {};
