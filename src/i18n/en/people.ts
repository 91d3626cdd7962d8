export const people = {
  search: "Search by name",
  searchForMore: "Search to find more people",
  statuses: {
    invited: "Not submitted",
    pending: "Pending",
    approved: "Approved",
    rejected: "Rejected",
    disabled: "Disabled",
  },
};

export const peopleErrors = {};
