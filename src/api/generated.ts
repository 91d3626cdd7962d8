import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "access_override",
  "visit",
  "access_window",
  "location",
  "facility",
  "vendor",
  "employee",
  "group",
  "account",
  "notification",
  "staff",
  "document",
  "booking",
  "report",
  "roll_call",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAccessOverrides: build.query<
        ListAccessOverridesApiResponse,
        ListAccessOverridesApiArg
      >({
        query: (queryArg) => ({
          url: `/access-overrides`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["access_override"],
      }),
      createAccessOverride: build.mutation<
        CreateAccessOverrideApiResponse,
        CreateAccessOverrideApiArg
      >({
        query: (queryArg) => ({
          url: `/access-overrides`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["access_override", "visit"],
      }),
      revokeAccessOverride: build.mutation<
        RevokeAccessOverrideApiResponse,
        RevokeAccessOverrideApiArg
      >({
        query: (queryArg) => ({
          url: `/access-overrides/${encodeURIComponent(String(queryArg.id))}/revoke`,
          method: "POST",
        }),
        invalidatesTags: ["access_override"],
      }),
      listAccessWindows: build.query<
        ListAccessWindowsApiResponse,
        ListAccessWindowsApiArg
      >({
        query: (queryArg) => ({
          url: `/access-windows`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            vendorId: queryArg.vendorId,
            locationId: queryArg.locationId,
          },
        }),
        providesTags: [
          "access_window",
          "location",
          "facility",
          "vendor",
          "employee",
          "group",
        ],
      }),
      createAccessWindow: build.mutation<
        CreateAccessWindowApiResponse,
        CreateAccessWindowApiArg
      >({
        query: (queryArg) => ({
          url: `/access-windows`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["access_window"],
      }),
      createAccessWindows: build.mutation<
        CreateAccessWindowsApiResponse,
        CreateAccessWindowsApiArg
      >({
        query: (queryArg) => ({
          url: `/access-windows/batch`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["access_window"],
      }),
      getAccessWindow: build.query<
        GetAccessWindowApiResponse,
        GetAccessWindowApiArg
      >({
        query: (queryArg) => ({
          url: `/access-windows/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["access_window"],
      }),
      updateAccessWindow: build.mutation<
        UpdateAccessWindowApiResponse,
        UpdateAccessWindowApiArg
      >({
        query: (queryArg) => ({
          url: `/access-windows/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["access_window"],
      }),
      deleteAccessWindow: build.mutation<
        DeleteAccessWindowApiResponse,
        DeleteAccessWindowApiArg
      >({
        query: (queryArg) => ({
          url: `/access-windows/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["access_window"],
      }),
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["account"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["account", "notification", "staff"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: [],
      }),
      decideVendorAccess: build.mutation<
        DecideVendorAccessApiResponse,
        DecideVendorAccessApiArg
      >({
        query: (queryArg) => ({
          url: `/vendors/${encodeURIComponent(String(queryArg.id))}/access`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["notification", "vendor", "visit"],
      }),
      listReviewItems: build.query<
        ListReviewItemsApiResponse,
        ListReviewItemsApiArg
      >({
        query: (queryArg) => ({
          url: `/review-items`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["document", "employee", "vendor"],
      }),
      getReviewCounts: build.query<
        GetReviewCountsApiResponse,
        GetReviewCountsApiArg
      >({
        query: () => ({ url: `/review-counts` }),
        providesTags: ["document", "employee", "vendor"],
      }),
      getDocumentReviewContext: build.query<
        GetDocumentReviewContextApiResponse,
        GetDocumentReviewContextApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${encodeURIComponent(String(queryArg.id))}/review`,
        }),
        providesTags: ["document", "employee", "facility", "vendor"],
      }),
      reviewDocument: build.mutation<
        ReviewDocumentApiResponse,
        ReviewDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${encodeURIComponent(String(queryArg.id))}/review`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["document", "notification", "vendor", "visit"],
      }),
      getEmployeeReviewContext: build.query<
        GetEmployeeReviewContextApiResponse,
        GetEmployeeReviewContextApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}/review`,
        }),
        providesTags: ["document", "employee", "vendor"],
      }),
      reviewEmployee: build.mutation<
        ReviewEmployeeApiResponse,
        ReviewEmployeeApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}/review`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["employee", "notification", "vendor", "visit"],
      }),
      listAuditEvents: build.query<
        ListAuditEventsApiResponse,
        ListAuditEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/audit-events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            category: queryArg.category,
            search: queryArg.search,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: [],
      }),
      exportAuditCsv: build.query<
        ExportAuditCsvApiResponse,
        ExportAuditCsvApiArg
      >({
        query: (queryArg) => ({
          url: `/audit-events/csv`,
          params: {
            category: queryArg.category,
            search: queryArg.search,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
          },
        }),
        providesTags: [],
      }),
      listVisitEvents: build.query<
        ListVisitEventsApiResponse,
        ListVisitEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/audit-events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["visit"],
      }),
      requestSignInCode: build.mutation<
        RequestSignInCodeApiResponse,
        RequestSignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/request-code`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      verifySignInCode: build.mutation<
        VerifySignInCodeApiResponse,
        VerifySignInCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: [],
      }),
      revokeSession: build.mutation<
        RevokeSessionApiResponse,
        RevokeSessionApiArg
      >({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: [],
      }),
      recordPosition: build.mutation<
        RecordPositionApiResponse,
        RecordPositionApiArg
      >({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/position`,
          method: "POST",
          body: queryArg.positionFix,
        }),
        invalidatesTags: ["visit"],
      }),
      setAutoCheckOut: build.mutation<
        SetAutoCheckOutApiResponse,
        SetAutoCheckOutApiArg
      >({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/auto-check-out`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["visit"],
      }),
      listBookings: build.query<ListBookingsApiResponse, ListBookingsApiArg>({
        query: (queryArg) => ({
          url: `/bookings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            date: queryArg.date,
            locationId: queryArg.locationId,
            hasAssignee: queryArg.hasAssignee,
          },
        }),
        providesTags: [
          "booking",
          "location",
          "facility",
          "vendor",
          "employee",
          "group",
        ],
      }),
      createBooking: build.mutation<
        CreateBookingApiResponse,
        CreateBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["booking"],
      }),
      getBooking: build.query<GetBookingApiResponse, GetBookingApiArg>({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["booking", "facility"],
      }),
      updateBooking: build.mutation<
        UpdateBookingApiResponse,
        UpdateBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["booking"],
      }),
      deleteBooking: build.mutation<
        DeleteBookingApiResponse,
        DeleteBookingApiArg
      >({
        query: (queryArg) => ({
          url: `/bookings/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["booking"],
      }),
      listDocuments: build.query<ListDocumentsApiResponse, ListDocumentsApiArg>(
        {
          query: (queryArg) => ({
            url: `/documents`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              status: queryArg.status,
              vendorId: queryArg.vendorId,
              ownerType: queryArg.ownerType,
              ownerId: queryArg.ownerId,
            },
          }),
          providesTags: ["document", "employee", "vendor"],
        },
      ),
      uploadDocument: build.mutation<
        UploadDocumentApiResponse,
        UploadDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["document"],
      }),
      getDocument: build.query<GetDocumentApiResponse, GetDocumentApiArg>({
        query: (queryArg) => ({
          url: `/documents/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["document", "employee", "vendor"],
      }),
      getDocumentFile: build.query<
        GetDocumentFileApiResponse,
        GetDocumentFileApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${encodeURIComponent(String(queryArg.id))}/file`,
        }),
        providesTags: [],
      }),
      getDocumentPage: build.query<
        GetDocumentPageApiResponse,
        GetDocumentPageApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${encodeURIComponent(String(queryArg.id))}/pages/${encodeURIComponent(String(queryArg.pageNumber))}`,
        }),
        providesTags: [],
      }),
      shareDocument: build.mutation<
        ShareDocumentApiResponse,
        ShareDocumentApiArg
      >({
        query: (queryArg) => ({
          url: `/documents/${encodeURIComponent(String(queryArg.id))}/share`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["document"],
      }),
      getDocumentRequirements: build.query<
        GetDocumentRequirementsApiResponse,
        GetDocumentRequirementsApiArg
      >({
        query: (queryArg) => ({
          url: `/document-requirements`,
          params: {
            ownerType: queryArg.ownerType,
            ownerId: queryArg.ownerId,
          },
        }),
        providesTags: ["document", "employee", "vendor", "facility"],
      }),
      listEmployees: build.query<ListEmployeesApiResponse, ListEmployeesApiArg>(
        {
          query: (queryArg) => ({
            url: `/employees`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              search: queryArg.search,
              vendorId: queryArg.vendorId,
              groupId: queryArg.groupId,
              status: queryArg.status,
              isDisabled: queryArg.isDisabled,
            },
          }),
          providesTags: ["employee", "group", "vendor"],
        },
      ),
      createEmployee: build.mutation<
        CreateEmployeeApiResponse,
        CreateEmployeeApiArg
      >({
        query: (queryArg) => ({
          url: `/employees`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["employee"],
      }),
      listUnsubmittedEmployees: build.query<
        ListUnsubmittedEmployeesApiResponse,
        ListUnsubmittedEmployeesApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/unsubmitted`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            facilityId: queryArg.facilityId,
            groupId: queryArg.groupId,
          },
        }),
        providesTags: ["employee", "group"],
      }),
      getEmployee: build.query<GetEmployeeApiResponse, GetEmployeeApiArg>({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["employee", "group", "vendor", "facility"],
      }),
      updateEmployee: build.mutation<
        UpdateEmployeeApiResponse,
        UpdateEmployeeApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["employee"],
      }),
      disableEmployee: build.mutation<
        DisableEmployeeApiResponse,
        DisableEmployeeApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}/disable`,
          method: "POST",
        }),
        invalidatesTags: ["employee"],
      }),
      enableEmployee: build.mutation<
        EnableEmployeeApiResponse,
        EnableEmployeeApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}/enable`,
          method: "POST",
        }),
        invalidatesTags: ["employee"],
      }),
      submitEmployee: build.mutation<
        SubmitEmployeeApiResponse,
        SubmitEmployeeApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}/submit`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["employee", "document"],
      }),
      submitEmployees: build.mutation<
        SubmitEmployeesApiResponse,
        SubmitEmployeesApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/submit`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["employee", "document"],
      }),
      withdrawEmployee: build.mutation<
        WithdrawEmployeeApiResponse,
        WithdrawEmployeeApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}/withdraw`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["employee", "document"],
      }),
      importEmployees: build.mutation<
        ImportEmployeesApiResponse,
        ImportEmployeesApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/import`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["employee", "group"],
      }),
      getImportTemplate: build.query<
        GetImportTemplateApiResponse,
        GetImportTemplateApiArg
      >({
        query: () => ({ url: `/employees/import/template` }),
        providesTags: [],
      }),
      listExpiringDocuments: build.query<
        ListExpiringDocumentsApiResponse,
        ListExpiringDocumentsApiArg
      >({
        query: (queryArg) => ({
          url: `/expiring-documents`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            vendorId: queryArg.vendorId,
          },
        }),
        providesTags: ["document", "employee", "vendor"],
      }),
      getExpiryStatus: build.query<
        GetExpiryStatusApiResponse,
        GetExpiryStatusApiArg
      >({
        query: () => ({ url: `/expiry-status` }),
        providesTags: ["document", "employee", "facility", "vendor"],
      }),
      createFacility: build.mutation<
        CreateFacilityApiResponse,
        CreateFacilityApiArg
      >({
        query: (queryArg) => ({
          url: `/facilities`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["account"],
      }),
      joinFacility: build.mutation<JoinFacilityApiResponse, JoinFacilityApiArg>(
        {
          query: (queryArg) => ({
            url: `/facilities/join`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["vendor", "document"],
        },
      ),
      getFacility: build.query<GetFacilityApiResponse, GetFacilityApiArg>({
        query: (queryArg) => ({
          url: `/facilities/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["facility"],
      }),
      updateFacility: build.mutation<
        UpdateFacilityApiResponse,
        UpdateFacilityApiArg
      >({
        query: (queryArg) => ({
          url: `/facilities/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["facility", "account", "vendor"],
      }),
      regenerateFacilityInviteCode: build.mutation<
        RegenerateFacilityInviteCodeApiResponse,
        RegenerateFacilityInviteCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/facilities/${encodeURIComponent(String(queryArg.id))}/regenerate-invite-code`,
          method: "POST",
        }),
        invalidatesTags: ["facility"],
      }),
      listTimeZones: build.query<ListTimeZonesApiResponse, ListTimeZonesApiArg>(
        {
          query: (queryArg) => ({
            url: `/time-zones`,
            params: {
              locale: queryArg.locale,
            },
          }),
          providesTags: [],
        },
      ),
      listGroups: build.query<ListGroupsApiResponse, ListGroupsApiArg>({
        query: (queryArg) => ({
          url: `/groups`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            vendorId: queryArg.vendorId,
          },
        }),
        providesTags: ["group", "employee"],
      }),
      createGroup: build.mutation<CreateGroupApiResponse, CreateGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["group"],
      }),
      updateGroup: build.mutation<UpdateGroupApiResponse, UpdateGroupApiArg>({
        query: (queryArg) => ({
          url: `/groups/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["group"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: [],
      }),
      listInvitations: build.query<
        ListInvitationsApiResponse,
        ListInvitationsApiArg
      >({
        query: (queryArg) => ({
          url: `/invitations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            employeeId: queryArg.employeeId,
          },
        }),
        providesTags: ["staff", "employee"],
      }),
      createInvitation: build.mutation<
        CreateInvitationApiResponse,
        CreateInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/invitations`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["staff", "employee"],
      }),
      revokeInvitation: build.mutation<
        RevokeInvitationApiResponse,
        RevokeInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/invitations/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["staff", "employee"],
      }),
      acceptInvitation: build.mutation<
        AcceptInvitationApiResponse,
        AcceptInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/invitations/${encodeURIComponent(String(queryArg.id))}/accept`,
          method: "POST",
        }),
        invalidatesTags: ["account"],
      }),
      declineInvitation: build.mutation<
        DeclineInvitationApiResponse,
        DeclineInvitationApiArg
      >({
        query: (queryArg) => ({
          url: `/invitations/${encodeURIComponent(String(queryArg.id))}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["account"],
      }),
      listOnSiteVisits: build.query<
        ListOnSiteVisitsApiResponse,
        ListOnSiteVisitsApiArg
      >({
        query: (queryArg) => ({
          url: `/live-board`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            locationId: queryArg.locationId,
          },
        }),
        providesTags: ["visit", "booking", "employee", "location"],
      }),
      listLocations: build.query<ListLocationsApiResponse, ListLocationsApiArg>(
        {
          query: (queryArg) => ({
            url: `/locations`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["location"],
        },
      ),
      createLocation: build.mutation<
        CreateLocationApiResponse,
        CreateLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/locations`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["location"],
      }),
      getLocation: build.query<GetLocationApiResponse, GetLocationApiArg>({
        query: (queryArg) => ({
          url: `/locations/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["location"],
      }),
      updateLocation: build.mutation<
        UpdateLocationApiResponse,
        UpdateLocationApiArg
      >({
        query: (queryArg) => ({
          url: `/locations/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["location"],
      }),
      regenerateQrToken: build.mutation<
        RegenerateQrTokenApiResponse,
        RegenerateQrTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/locations/${encodeURIComponent(String(queryArg.id))}/regenerate-qr-token`,
          method: "POST",
        }),
        invalidatesTags: ["location"],
      }),
      createResource: build.mutation<
        CreateResourceApiResponse,
        CreateResourceApiArg
      >({
        query: (queryArg) => ({
          url: `/resources`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["location"],
      }),
      updateResource: build.mutation<
        UpdateResourceApiResponse,
        UpdateResourceApiArg
      >({
        query: (queryArg) => ({
          url: `/resources/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["location"],
      }),
      getMapSettings: build.query<
        GetMapSettingsApiResponse,
        GetMapSettingsApiArg
      >({
        query: () => ({ url: `/map-settings` }),
        providesTags: [],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["notification"],
      }),
      getUnreadCount: build.query<
        GetUnreadCountApiResponse,
        GetUnreadCountApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ["notification"],
      }),
      markAllNotificationsRead: build.mutation<
        MarkAllNotificationsReadApiResponse,
        MarkAllNotificationsReadApiArg
      >({
        query: () => ({ url: `/notifications/read-all`, method: "POST" }),
        invalidatesTags: ["notification"],
      }),
      markNotificationRead: build.mutation<
        MarkNotificationReadApiResponse,
        MarkNotificationReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.id))}/read`,
          method: "POST",
        }),
        invalidatesTags: ["notification"],
      }),
      getOverview: build.query<GetOverviewApiResponse, GetOverviewApiArg>({
        query: (queryArg) => ({
          url: `/overview`,
          params: {
            locationId: queryArg.locationId,
          },
        }),
        providesTags: [
          "visit",
          "facility",
          "location",
          "staff",
          "vendor",
          "employee",
          "document",
          "access_window",
        ],
      }),
      getPortraitFile: build.query<
        GetPortraitFileApiResponse,
        GetPortraitFileApiArg
      >({
        query: (queryArg) => ({
          url: `/portraits/${encodeURIComponent(String(queryArg.id))}`,
          params: {
            size: queryArg.size,
          },
        }),
        providesTags: [],
      }),
      uploadPortrait: build.mutation<
        UploadPortraitApiResponse,
        UploadPortraitApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}/portrait`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["employee"],
      }),
      deletePortrait: build.mutation<
        DeletePortraitApiResponse,
        DeletePortraitApiArg
      >({
        query: (queryArg) => ({
          url: `/employees/${encodeURIComponent(String(queryArg.id))}/portrait`,
          method: "DELETE",
        }),
        invalidatesTags: ["employee"],
      }),
      registerPushToken: build.mutation<
        RegisterPushTokenApiResponse,
        RegisterPushTokenApiArg
      >({
        query: (queryArg) => ({
          url: `/me/push-token`,
          method: "PUT",
          body: queryArg.pushTokenInput,
        }),
        invalidatesTags: [],
      }),
      listReadiness: build.query<ListReadinessApiResponse, ListReadinessApiArg>(
        {
          query: (queryArg) => ({
            url: `/readiness`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              date: queryArg.date,
              facilityId: queryArg.facilityId,
              employeeId: queryArg.employeeId,
            },
          }),
          providesTags: [
            "facility",
            "location",
            "vendor",
            "group",
            "employee",
            "document",
            "access_window",
            "access_override",
            "booking",
          ],
        },
      ),
      listReadinessTotals: build.query<
        ListReadinessTotalsApiResponse,
        ListReadinessTotalsApiArg
      >({
        query: (queryArg) => ({
          url: `/readiness/totals`,
          params: {
            date: queryArg.date,
          },
        }),
        providesTags: [
          "facility",
          "location",
          "vendor",
          "group",
          "employee",
          "document",
          "access_window",
          "access_override",
        ],
      }),
      getVendorReadiness: build.query<
        GetVendorReadinessApiResponse,
        GetVendorReadinessApiArg
      >({
        query: (queryArg) => ({
          url: `/vendors/${encodeURIComponent(String(queryArg.id))}/readiness`,
        }),
        providesTags: [
          "facility",
          "location",
          "vendor",
          "group",
          "employee",
          "document",
          "access_window",
          "access_override",
        ],
      }),
      runReport: build.query<RunReportApiResponse, RunReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/${encodeURIComponent(String(queryArg.id))}/run`,
          params: {
            periodOffset: queryArg.periodOffset,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: [
          "report",
          "visit",
          "booking",
          "employee",
          "facility",
          "group",
          "location",
          "vendor",
        ],
      }),
      exportReportCsv: build.query<
        ExportReportCsvApiResponse,
        ExportReportCsvApiArg
      >({
        query: (queryArg) => ({
          url: `/reports/${encodeURIComponent(String(queryArg.id))}/csv`,
          params: {
            periodOffset: queryArg.periodOffset,
          },
        }),
        providesTags: [],
      }),
      printReport: build.query<PrintReportApiResponse, PrintReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/${encodeURIComponent(String(queryArg.id))}/print`,
          params: {
            periodOffset: queryArg.periodOffset,
          },
        }),
        providesTags: [],
      }),
      emailReport: build.mutation<EmailReportApiResponse, EmailReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/${encodeURIComponent(String(queryArg.id))}/email`,
          method: "POST",
          body: queryArg.body,
          params: {
            periodOffset: queryArg.periodOffset,
          },
        }),
        invalidatesTags: [],
      }),
      runReportPreview: build.query<
        RunReportPreviewApiResponse,
        RunReportPreviewApiArg
      >({
        query: (queryArg) => ({
          url: `/report-preview/run`,
          params: {
            periodOffset: queryArg.periodOffset,
            name: queryArg.name,
            period: queryArg.period,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            vendorIds: queryArg.vendorIds,
            locationIds: queryArg.locationIds,
            outcomes: queryArg.outcomes,
            columns: queryArg.columns,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: [
          "report",
          "visit",
          "booking",
          "employee",
          "facility",
          "group",
          "location",
          "vendor",
        ],
      }),
      exportReportPreviewCsv: build.query<
        ExportReportPreviewCsvApiResponse,
        ExportReportPreviewCsvApiArg
      >({
        query: (queryArg) => ({
          url: `/report-preview/csv`,
          params: {
            periodOffset: queryArg.periodOffset,
            name: queryArg.name,
            period: queryArg.period,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            vendorIds: queryArg.vendorIds,
            locationIds: queryArg.locationIds,
            outcomes: queryArg.outcomes,
            columns: queryArg.columns,
          },
        }),
        providesTags: [],
      }),
      printReportPreview: build.query<
        PrintReportPreviewApiResponse,
        PrintReportPreviewApiArg
      >({
        query: (queryArg) => ({
          url: `/report-preview/print`,
          params: {
            periodOffset: queryArg.periodOffset,
            name: queryArg.name,
            period: queryArg.period,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            vendorIds: queryArg.vendorIds,
            locationIds: queryArg.locationIds,
            outcomes: queryArg.outcomes,
            columns: queryArg.columns,
          },
        }),
        providesTags: [],
      }),
      emailReportPreview: build.mutation<
        EmailReportPreviewApiResponse,
        EmailReportPreviewApiArg
      >({
        query: (queryArg) => ({
          url: `/report-preview/email`,
          method: "POST",
          body: queryArg.body,
          params: {
            periodOffset: queryArg.periodOffset,
            name: queryArg.name,
            period: queryArg.period,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            vendorIds: queryArg.vendorIds,
            locationIds: queryArg.locationIds,
            outcomes: queryArg.outcomes,
            columns: queryArg.columns,
          },
        }),
        invalidatesTags: [],
      }),
      listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
        query: (queryArg) => ({
          url: `/reports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["report", "facility", "location", "staff", "vendor"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports`,
            method: "POST",
            body: queryArg.newReport,
          }),
          invalidatesTags: ["report"],
        },
      ),
      getReport: build.query<GetReportApiResponse, GetReportApiArg>({
        query: (queryArg) => ({
          url: `/reports/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["report", "facility", "location", "staff", "vendor"],
      }),
      updateReport: build.mutation<UpdateReportApiResponse, UpdateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports/${encodeURIComponent(String(queryArg.id))}`,
            method: "PATCH",
            body: queryArg.body,
          }),
          invalidatesTags: ["report"],
        },
      ),
      deleteReport: build.mutation<DeleteReportApiResponse, DeleteReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/reports/${encodeURIComponent(String(queryArg.id))}`,
            method: "DELETE",
          }),
          invalidatesTags: ["report"],
        },
      ),
      listRollCalls: build.query<ListRollCallsApiResponse, ListRollCallsApiArg>(
        {
          query: (queryArg) => ({
            url: `/roll-calls`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["roll_call"],
        },
      ),
      startRollCall: build.mutation<
        StartRollCallApiResponse,
        StartRollCallApiArg
      >({
        query: () => ({ url: `/roll-calls`, method: "POST" }),
        invalidatesTags: ["roll_call"],
      }),
      getRollCall: build.query<GetRollCallApiResponse, GetRollCallApiArg>({
        query: (queryArg) => ({
          url: `/roll-calls/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["roll_call"],
      }),
      endRollCall: build.mutation<EndRollCallApiResponse, EndRollCallApiArg>({
        query: (queryArg) => ({
          url: `/roll-calls/${encodeURIComponent(String(queryArg.id))}/end`,
          method: "POST",
        }),
        invalidatesTags: ["roll_call"],
      }),
      listOwnRollCallEntries: build.query<
        ListOwnRollCallEntriesApiResponse,
        ListOwnRollCallEntriesApiArg
      >({
        query: (queryArg) => ({
          url: `/roll-call-entries`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["roll_call"],
      }),
      markRollCallEntry: build.mutation<
        MarkRollCallEntryApiResponse,
        MarkRollCallEntryApiArg
      >({
        query: (queryArg) => ({
          url: `/roll-call-entries/${encodeURIComponent(String(queryArg.id))}/mark`,
          method: "PUT",
          body: queryArg.body,
        }),
        invalidatesTags: ["roll_call"],
      }),
      listStaff: build.query<ListStaffApiResponse, ListStaffApiArg>({
        query: (queryArg) => ({
          url: `/staff`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["staff"],
      }),
      getStaffMember: build.query<
        GetStaffMemberApiResponse,
        GetStaffMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["staff"],
      }),
      updateStaffMember: build.mutation<
        UpdateStaffMemberApiResponse,
        UpdateStaffMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/${encodeURIComponent(String(queryArg.id))}`,
          method: "PATCH",
          body: queryArg.body,
        }),
        invalidatesTags: ["staff", "account"],
      }),
      removeStaffMember: build.mutation<
        RemoveStaffMemberApiResponse,
        RemoveStaffMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/staff/${encodeURIComponent(String(queryArg.id))}`,
          method: "DELETE",
        }),
        invalidatesTags: ["staff", "account"],
      }),
      listVendors: build.query<ListVendorsApiResponse, ListVendorsApiArg>({
        query: (queryArg) => ({
          url: `/vendors`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["employee", "vendor"],
      }),
      createVendor: build.mutation<CreateVendorApiResponse, CreateVendorApiArg>(
        {
          query: (queryArg) => ({
            url: `/vendors`,
            method: "POST",
            body: queryArg.body,
          }),
          invalidatesTags: ["account"],
        },
      ),
      getVendor: build.query<GetVendorApiResponse, GetVendorApiArg>({
        query: (queryArg) => ({
          url: `/vendors/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["document", "employee", "facility", "vendor"],
      }),
      updateVendor: build.mutation<UpdateVendorApiResponse, UpdateVendorApiArg>(
        {
          query: (queryArg) => ({
            url: `/vendors/${encodeURIComponent(String(queryArg.id))}`,
            method: "PATCH",
            body: queryArg.body,
          }),
          invalidatesTags: ["vendor", "account"],
        },
      ),
      joinVendor: build.mutation<JoinVendorApiResponse, JoinVendorApiArg>({
        query: (queryArg) => ({
          url: `/vendors/join`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["account"],
      }),
      regenerateVendorInviteCode: build.mutation<
        RegenerateVendorInviteCodeApiResponse,
        RegenerateVendorInviteCodeApiArg
      >({
        query: (queryArg) => ({
          url: `/vendors/${encodeURIComponent(String(queryArg.id))}/regenerate-invite-code`,
          method: "POST",
        }),
        invalidatesTags: ["vendor"],
      }),
      listVisits: build.query<ListVisitsApiResponse, ListVisitsApiArg>({
        query: (queryArg) => ({
          url: `/visits`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            state: queryArg.state,
            employeeId: queryArg.employeeId,
            hasFailures: queryArg.hasFailures,
          },
        }),
        providesTags: ["visit", "booking", "employee", "location"],
      }),
      checkInByName: build.mutation<
        CheckInByNameApiResponse,
        CheckInByNameApiArg
      >({
        query: (queryArg) => ({
          url: `/visits`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["visit"],
      }),
      scanQrCode: build.mutation<ScanQrCodeApiResponse, ScanQrCodeApiArg>({
        query: (queryArg) => ({
          url: `/visits/scan`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["visit"],
      }),
      getVisit: build.query<GetVisitApiResponse, GetVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}`,
        }),
        providesTags: ["visit", "booking", "employee", "location", "document"],
      }),
      decideVisit: build.mutation<DecideVisitApiResponse, DecideVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/decision`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["visit", "notification"],
      }),
      askAdmin: build.mutation<AskAdminApiResponse, AskAdminApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/ask-admin`,
          method: "POST",
        }),
        invalidatesTags: ["visit"],
      }),
      cancelVisit: build.mutation<CancelVisitApiResponse, CancelVisitApiArg>({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/cancel`,
          method: "POST",
        }),
        invalidatesTags: ["visit"],
      }),
      checkOutVisit: build.mutation<
        CheckOutVisitApiResponse,
        CheckOutVisitApiArg
      >({
        query: (queryArg) => ({
          url: `/visits/${encodeURIComponent(String(queryArg.id))}/check-out`,
          method: "POST",
        }),
        invalidatesTags: ["visit"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type ListAccessOverridesApiResponse = /** status 200 Success */ {
  items: AccessOverride[];
  nextCursor: string | null;
};
export type ListAccessOverridesApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateAccessOverrideApiResponse =
  /** status 201 Success */ AccessOverride;
export type CreateAccessOverrideApiArg = {
  body: {
    employeeId: string;
    locationId: string;
    durationHours: number;
    reason: string;
    /** In facility time. Default: now */
    startLocal?: string;
  };
};
export type RevokeAccessOverrideApiResponse =
  /** status 200 Success */ AccessOverride;
export type RevokeAccessOverrideApiArg = {
  id: string;
};
export type ListAccessWindowsApiResponse = /** status 200 Success */ {
  items: AccessWindow[];
  nextCursor: string | null;
};
export type ListAccessWindowsApiArg = {
  cursor?: string;
  limit?: number;
  vendorId?: string;
  locationId?: string;
};
export type CreateAccessWindowApiResponse =
  /** status 201 Success */ AccessWindow;
export type CreateAccessWindowApiArg = {
  body: {
    locationId: string;
    vendorId: string;
    groupId?: string | null;
    /** Weekdays on which the window starts; 0 is Sunday */
    days: number[];
    startTime: string;
    endTime: string;
    fromDate: string;
    toDate?: string | null;
  };
};
export type CreateAccessWindowsApiResponse = /** status 201 Success */ {
  items: AccessWindow[];
};
export type CreateAccessWindowsApiArg = {
  body: {
    vendorId: string;
    groupId?: string | null;
    /** Weekdays on which the window starts; 0 is Sunday */
    days: number[];
    startTime: string;
    endTime: string;
    fromDate: string;
    toDate?: string | null;
    locationIds: string[];
  };
};
export type GetAccessWindowApiResponse = /** status 200 Success */ AccessWindow;
export type GetAccessWindowApiArg = {
  id: string;
};
export type UpdateAccessWindowApiResponse =
  /** status 200 Success */ AccessWindow;
export type UpdateAccessWindowApiArg = {
  id: string;
  body: {
    locationId?: string;
    vendorId?: string;
    groupId?: string | null;
    /** Weekdays on which the window starts; 0 is Sunday */
    days?: number[];
    startTime?: string;
    endTime?: string;
    fromDate?: string;
    toDate?: string | null;
  };
};
export type DeleteAccessWindowApiResponse = unknown;
export type DeleteAccessWindowApiArg = {
  id: string;
};
export type GetAccountApiResponse = /** status 200 Success */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = /** status 200 Success */ Account;
export type UpdateAccountApiArg = {
  body: {
    fullName?: string;
    locale?: Locale;
  };
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type DecideVendorAccessApiResponse = /** status 200 Success */ Vendor;
export type DecideVendorAccessApiArg = {
  id: string;
  body: {
    status: "approved" | "denied" | "suspended";
    reason?: string;
  };
};
export type ListReviewItemsApiResponse = /** status 200 Success */ {
  items: ReviewItem[];
  nextCursor: string | null;
};
export type ListReviewItemsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetReviewCountsApiResponse = /** status 200 Success */ ReviewCounts;
export type GetReviewCountsApiArg = void;
export type GetDocumentReviewContextApiResponse =
  /** status 200 Success */ DocumentReviewContext;
export type GetDocumentReviewContextApiArg = {
  id: string;
};
export type ReviewDocumentApiResponse = /** status 200 Success */ Document;
export type ReviewDocumentApiArg = {
  id: string;
  body: {
    status: "approved" | "rejected";
    reason?: string;
  };
};
export type GetEmployeeReviewContextApiResponse =
  /** status 200 Success */ EmployeeReviewContext;
export type GetEmployeeReviewContextApiArg = {
  id: string;
};
export type ReviewEmployeeApiResponse = /** status 200 Success */ Employee;
export type ReviewEmployeeApiArg = {
  id: string;
  body: {
    status: "approved" | "rejected";
    /** The portrait that the reviewer saw */
    portraitId?: string | null;
    reason?: string;
  };
};
export type ListAuditEventsApiResponse = /** status 200 Success */ {
  items: AuditEvent[];
  nextCursor: string | null;
};
export type ListAuditEventsApiArg = {
  cursor?: string;
  limit?: number;
  category?: AuditCategory;
  /** Word prefixes of the actor's or subject's name */
  search?: string;
  /** Inclusive, in facility time */
  fromDate?: string;
  /** Inclusive, in facility time */
  toDate?: string;
};
export type ExportAuditCsvApiResponse = /** status 200 File */ Blob;
export type ExportAuditCsvApiArg = {
  category?: AuditCategory;
  /** Word prefixes of the actor's or subject's name */
  search?: string;
  /** Inclusive, in facility time */
  fromDate?: string;
  /** Inclusive, in facility time */
  toDate?: string;
};
export type ListVisitEventsApiResponse = /** status 200 Success */ {
  items: AuditEvent[];
  nextCursor: string | null;
};
export type ListVisitEventsApiArg = {
  id: string;
  cursor?: string;
  limit?: number;
};
export type RequestSignInCodeApiResponse = unknown;
export type RequestSignInCodeApiArg = {
  body: {
    email: string;
    locale?: Locale;
  };
};
export type VerifySignInCodeApiResponse = /** status 200 Success */ {
  token: string;
};
export type VerifySignInCodeApiArg = {
  body: {
    email: string;
    locale?: Locale;
    code: string;
  };
};
export type RevokeSessionApiResponse = unknown;
export type RevokeSessionApiArg = void;
export type RecordPositionApiResponse = /** status 200 Success */ Visit;
export type RecordPositionApiArg = {
  id: string;
  positionFix: PositionFix;
};
export type SetAutoCheckOutApiResponse = /** status 200 Success */ Visit;
export type SetAutoCheckOutApiArg = {
  id: string;
  body: {
    isEnabled: boolean;
  };
};
export type ListBookingsApiResponse = /** status 200 Success */ {
  items: Booking[];
  nextCursor: string | null;
};
export type ListBookingsApiArg = {
  cursor?: string;
  limit?: number;
  /** A facility date. Default: the bookings that have not ended */
  date?: string;
  locationId?: string;
  hasAssignee?: boolean;
};
export type CreateBookingApiResponse = /** status 201 Success */ Booking;
export type CreateBookingApiArg = {
  body: {
    resourceId: string;
    employeeId?: string | null;
    groupId?: string | null;
    /** YYYY-MM-DDTHH:mm in facility time */
    startLocal: string;
    /** YYYY-MM-DDTHH:mm in facility time */
    endLocal: string;
  };
};
export type GetBookingApiResponse = /** status 200 Success */ Booking;
export type GetBookingApiArg = {
  id: string;
};
export type UpdateBookingApiResponse = /** status 200 Success */ Booking;
export type UpdateBookingApiArg = {
  id: string;
  body: {
    resourceId?: string;
    employeeId?: string | null;
    groupId?: string | null;
    /** YYYY-MM-DDTHH:mm in facility time */
    startLocal?: string;
    /** YYYY-MM-DDTHH:mm in facility time */
    endLocal?: string;
  };
};
export type DeleteBookingApiResponse = unknown;
export type DeleteBookingApiArg = {
  id: string;
};
export type ListDocumentsApiResponse = /** status 200 Success */ {
  items: Document[];
  nextCursor: string | null;
};
export type ListDocumentsApiArg = {
  cursor?: string;
  limit?: number;
  status?: DocumentReviewStatus;
  vendorId?: string;
  ownerType?: OwnerType;
  ownerId?: string;
};
export type UploadDocumentApiResponse = /** status 201 Success */ Document;
export type UploadDocumentApiArg = {
  body: {
    ownerType: OwnerType;
    ownerId: string;
    /** A repeated id returns the existing document */
    id?: string;
    file: Blob;
    type: DocumentType;
    issuedOn?: string;
    expiresOn?: string;
    eachOccurrenceAmount?: number;
    /** A repeated field. Required when the owner has several facilities */
    facilityIds?: string[];
  };
};
export type GetDocumentApiResponse = /** status 200 Success */ Document;
export type GetDocumentApiArg = {
  id: string;
};
export type GetDocumentFileApiResponse = /** status 200 File */ Blob;
export type GetDocumentFileApiArg = {
  id: string;
};
export type GetDocumentPageApiResponse = /** status 200 File */ Blob;
export type GetDocumentPageApiArg = {
  id: string;
  pageNumber: number;
};
export type ShareDocumentApiResponse = /** status 200 Success */ Document;
export type ShareDocumentApiArg = {
  id: string;
  body: {
    facilityId: string;
  };
};
export type GetDocumentRequirementsApiResponse =
  /** status 200 Success */ OwnerRequirements;
export type GetDocumentRequirementsApiArg = {
  ownerType: OwnerType;
  ownerId: string;
};
export type ListEmployeesApiResponse = /** status 200 Success */ {
  items: Employee[];
  nextCursor: string | null;
};
export type ListEmployeesApiArg = {
  cursor?: string;
  limit?: number;
  search?: string;
  vendorId?: string;
  groupId?: string;
  status?: EmployeeStatus;
  isDisabled?: string;
};
export type CreateEmployeeApiResponse = /** status 201 Success */ Employee;
export type CreateEmployeeApiArg = {
  body: {
    fullName: string;
    email?: string | null;
    groupId?: string | null;
  };
};
export type ListUnsubmittedEmployeesApiResponse = /** status 200 Success */ {
  items: Employee[];
  nextCursor: string | null;
};
export type ListUnsubmittedEmployeesApiArg = {
  cursor?: string;
  limit?: number;
  facilityId: string;
  groupId?: string;
};
export type GetEmployeeApiResponse = /** status 200 Success */ Employee;
export type GetEmployeeApiArg = {
  id: string;
};
export type UpdateEmployeeApiResponse = /** status 200 Success */ Employee;
export type UpdateEmployeeApiArg = {
  id: string;
  body: {
    fullName?: string;
    email?: string | null;
    groupId?: string | null;
  };
};
export type DisableEmployeeApiResponse = /** status 200 Success */ Employee;
export type DisableEmployeeApiArg = {
  id: string;
};
export type EnableEmployeeApiResponse = /** status 200 Success */ Employee;
export type EnableEmployeeApiArg = {
  id: string;
};
export type SubmitEmployeeApiResponse = /** status 200 Success */ Employee;
export type SubmitEmployeeApiArg = {
  id: string;
  body: {
    facilityId: string;
  };
};
export type SubmitEmployeesApiResponse = /** status 200 Success */ {
  submittedCount: number;
};
export type SubmitEmployeesApiArg = {
  body: {
    facilityId: string;
    employeeIds: string[];
  };
};
export type WithdrawEmployeeApiResponse = /** status 200 Success */ Employee;
export type WithdrawEmployeeApiArg = {
  id: string;
  body: {
    facilityId: string;
  };
};
export type ImportEmployeesApiResponse = /** status 200 Success */ ImportResult;
export type ImportEmployeesApiArg = {
  body: {
    file: Blob;
    /** When true, nothing is saved */
    dryRun?: string;
  };
};
export type GetImportTemplateApiResponse = /** status 200 File */ Blob;
export type GetImportTemplateApiArg = void;
export type ListExpiringDocumentsApiResponse = /** status 200 Success */ {
  items: ExpiringDocument[];
  nextCursor: string | null;
};
export type ListExpiringDocumentsApiArg = {
  cursor?: string;
  limit?: number;
  vendorId?: string;
};
export type GetExpiryStatusApiResponse = /** status 200 Success */ ExpiryStatus;
export type GetExpiryStatusApiArg = void;
export type CreateFacilityApiResponse = /** status 201 Success */ Facility;
export type CreateFacilityApiArg = {
  body: {
    name: string;
    timezone: string;
    lockoutOnExpiry?: boolean;
    warnDays?: number;
    requiredVendorDocumentTypes?: DocumentType[];
    requiredEmployeeDocumentTypes?: DocumentType[];
    minimumLiabilityAmount?: number | null;
  };
};
export type JoinFacilityApiResponse = /** status 200 Success */ FacilityLink;
export type JoinFacilityApiArg = {
  body: {
    inviteCode: string;
  };
};
export type GetFacilityApiResponse = /** status 200 Success */ Facility;
export type GetFacilityApiArg = {
  id: string;
};
export type UpdateFacilityApiResponse = /** status 200 Success */ Facility;
export type UpdateFacilityApiArg = {
  id: string;
  body: {
    name?: string;
    timezone?: string;
    lockoutOnExpiry?: boolean;
    warnDays?: number;
    requiredVendorDocumentTypes?: DocumentType[];
    requiredEmployeeDocumentTypes?: DocumentType[];
    minimumLiabilityAmount?: number | null;
  };
};
export type RegenerateFacilityInviteCodeApiResponse =
  /** status 200 Success */ Facility;
export type RegenerateFacilityInviteCodeApiArg = {
  id: string;
};
export type ListTimeZonesApiResponse = /** status 200 Success */ {
  items: TimeZone[];
  nextCursor: string | null;
};
export type ListTimeZonesApiArg = {
  locale?: Locale;
};
export type ListGroupsApiResponse = /** status 200 Success */ {
  items: Group[];
  nextCursor: string | null;
};
export type ListGroupsApiArg = {
  cursor?: string;
  limit?: number;
  vendorId?: string;
};
export type CreateGroupApiResponse = /** status 201 Success */ Group;
export type CreateGroupApiArg = {
  body: {
    name: string;
  };
};
export type UpdateGroupApiResponse = /** status 200 Success */ Group;
export type UpdateGroupApiArg = {
  id: string;
  body: {
    name?: string;
    active?: boolean;
  };
};
export type GetHealthApiResponse = /** status 200 Success */ {
  status: "ok";
};
export type GetHealthApiArg = void;
export type ListInvitationsApiResponse = /** status 200 Success */ {
  items: Invitation[];
  nextCursor: string | null;
};
export type ListInvitationsApiArg = {
  cursor?: string;
  limit?: number;
  /** Without it, the invitations of staff are listed */
  employeeId?: string;
};
export type CreateInvitationApiResponse = /** status 201 Success */ Invitation;
export type CreateInvitationApiArg = {
  body: {
    /** For role employee, the address of an enrolled employee */
    email: string;
    role: Role;
    /** An empty array means every location */
    locationIds?: string[];
  };
};
export type RevokeInvitationApiResponse = unknown;
export type RevokeInvitationApiArg = {
  id: string;
};
export type AcceptInvitationApiResponse = /** status 200 Success */ Membership;
export type AcceptInvitationApiArg = {
  id: string;
};
export type DeclineInvitationApiResponse = unknown;
export type DeclineInvitationApiArg = {
  id: string;
};
export type ListOnSiteVisitsApiResponse = /** status 200 Success */ {
  items: OnSiteVisit[];
  nextCursor: string | null;
};
export type ListOnSiteVisitsApiArg = {
  cursor?: string;
  limit?: number;
  /** Words of the employee's name, in any order */
  search?: string;
  locationId?: string;
};
export type ListLocationsApiResponse = /** status 200 Success */ {
  items: Location[];
  nextCursor: string | null;
};
export type ListLocationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateLocationApiResponse = /** status 201 Success */ Location;
export type CreateLocationApiArg = {
  body: {
    name: string;
    lat: number;
    lng: number;
    radiusM?: number;
  };
};
export type GetLocationApiResponse = /** status 200 Success */ Location;
export type GetLocationApiArg = {
  id: string;
};
export type UpdateLocationApiResponse = /** status 200 Success */ Location;
export type UpdateLocationApiArg = {
  id: string;
  body: {
    name?: string;
    lat?: number;
    lng?: number;
    radiusM?: number;
    active?: boolean;
  };
};
export type RegenerateQrTokenApiResponse = /** status 200 Success */ Location;
export type RegenerateQrTokenApiArg = {
  id: string;
};
export type CreateResourceApiResponse = /** status 201 Success */ Resource;
export type CreateResourceApiArg = {
  body: {
    locationId: string;
    kind: ResourceKind;
    label: string;
  };
};
export type UpdateResourceApiResponse = /** status 200 Success */ Resource;
export type UpdateResourceApiArg = {
  id: string;
  body: {
    label?: string;
    active?: boolean;
  };
};
export type GetMapSettingsApiResponse = /** status 200 Success */ {
  tileUrl: string | null;
  tileAttribution: string | null;
};
export type GetMapSettingsApiArg = void;
export type ListNotificationsApiResponse = /** status 200 Success */ {
  items: Notification[];
  nextCursor: string | null;
};
export type ListNotificationsApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetUnreadCountApiResponse = /** status 200 Success */ {
  /** 100 means 100 or more */
  unreadCount: number;
};
export type GetUnreadCountApiArg = void;
export type MarkAllNotificationsReadApiResponse = unknown;
export type MarkAllNotificationsReadApiArg = void;
export type MarkNotificationReadApiResponse =
  /** status 200 Success */ Notification;
export type MarkNotificationReadApiArg = {
  id: string;
};
export type GetOverviewApiResponse = /** status 200 Success */ Overview;
export type GetOverviewApiArg = {
  /** Narrows the on-site figures and alarmCount */
  locationId?: string;
};
export type GetPortraitFileApiResponse = /** status 200 File */ Blob;
export type GetPortraitFileApiArg = {
  id: string;
  size?: "thumbnail" | "full";
};
export type UploadPortraitApiResponse = /** status 200 Success */ Employee;
export type UploadPortraitApiArg = {
  id: string;
  body: {
    file: Blob;
    /** Chosen by the client, so that a retry changes nothing */
    id?: string;
  };
};
export type DeletePortraitApiResponse = /** status 200 Success */ Employee;
export type DeletePortraitApiArg = {
  id: string;
};
export type RegisterPushTokenApiResponse = unknown;
export type RegisterPushTokenApiArg = {
  pushTokenInput: PushTokenInput;
};
export type ListReadinessApiResponse = /** status 200 Success */ {
  items: Readiness[];
  nextCursor: string | null;
};
export type ListReadinessApiArg = {
  cursor?: string;
  limit?: number;
  /** Default: each facility's current date */
  date?: string;
  facilityId?: string;
  employeeId?: string;
};
export type ListReadinessTotalsApiResponse = /** status 200 Success */ {
  items: ReadinessTotal[];
  nextCursor: string | null;
};
export type ListReadinessTotalsApiArg = {
  /** Default: each facility's current date */
  date?: string;
};
export type GetVendorReadinessApiResponse =
  /** status 200 Success */ VendorReadiness;
export type GetVendorReadinessApiArg = {
  id: string;
};
export type RunReportApiResponse = /** status 200 Success */ ReportResult;
export type RunReportApiArg = {
  id: string;
  periodOffset?: number;
  cursor?: string;
  limit?: number;
};
export type ExportReportCsvApiResponse = /** status 200 File */ Blob;
export type ExportReportCsvApiArg = {
  id: string;
  periodOffset?: number;
};
export type PrintReportApiResponse = /** status 200 File */ Blob;
export type PrintReportApiArg = {
  id: string;
  periodOffset?: number;
};
export type EmailReportApiResponse = unknown;
export type EmailReportApiArg = {
  id: string;
  periodOffset?: number;
  body: {
    recipients: string[];
  };
};
export type RunReportPreviewApiResponse =
  /** status 200 Success */ ReportResult;
export type RunReportPreviewApiArg = {
  periodOffset?: number;
  name?: string;
  period: ReportPeriod;
  fromDate?: string;
  toDate?: string;
  vendorIds?: string[];
  locationIds?: string[];
  outcomes?: ReportOutcome[];
  columns?: ReportColumnKey[];
  cursor?: string;
  limit?: number;
};
export type ExportReportPreviewCsvApiResponse = /** status 200 File */ Blob;
export type ExportReportPreviewCsvApiArg = {
  periodOffset?: number;
  name?: string;
  period: ReportPeriod;
  fromDate?: string;
  toDate?: string;
  vendorIds?: string[];
  locationIds?: string[];
  outcomes?: ReportOutcome[];
  columns?: ReportColumnKey[];
};
export type PrintReportPreviewApiResponse = /** status 200 File */ Blob;
export type PrintReportPreviewApiArg = {
  periodOffset?: number;
  name?: string;
  period: ReportPeriod;
  fromDate?: string;
  toDate?: string;
  vendorIds?: string[];
  locationIds?: string[];
  outcomes?: ReportOutcome[];
  columns?: ReportColumnKey[];
};
export type EmailReportPreviewApiResponse = unknown;
export type EmailReportPreviewApiArg = {
  periodOffset?: number;
  name?: string;
  period: ReportPeriod;
  fromDate?: string;
  toDate?: string;
  vendorIds?: string[];
  locationIds?: string[];
  outcomes?: ReportOutcome[];
  columns?: ReportColumnKey[];
  body: {
    recipients: string[];
  };
};
export type ListReportsApiResponse = /** status 200 Success */ {
  items: SavedReport[];
  nextCursor: string | null;
};
export type ListReportsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateReportApiResponse = /** status 201 Success */ SavedReport;
export type CreateReportApiArg = {
  newReport: NewReport;
};
export type GetReportApiResponse = /** status 200 Success */ SavedReport;
export type GetReportApiArg = {
  id: string;
};
export type UpdateReportApiResponse = /** status 200 Success */ SavedReport;
export type UpdateReportApiArg = {
  id: string;
  body: {
    name?: string;
    period?: ReportPeriod;
    fromDate?: string | null;
    toDate?: string | null;
    filters?: {
      vendorIds?: string[];
      locationIds?: string[];
      outcomes?: ReportOutcome[];
    };
    /** Default: every column */
    columns?: ReportColumnKey[];
    recipients?: string[];
  };
};
export type DeleteReportApiResponse = unknown;
export type DeleteReportApiArg = {
  id: string;
};
export type ListRollCallsApiResponse = /** status 200 Success */ {
  items: RollCallSummary[];
  nextCursor: string | null;
};
export type ListRollCallsApiArg = {
  cursor?: string;
  limit?: number;
};
export type StartRollCallApiResponse = /** status 201 Success */ RollCall;
export type StartRollCallApiArg = void;
export type GetRollCallApiResponse = /** status 200 Success */ RollCall;
export type GetRollCallApiArg = {
  id: string;
};
export type EndRollCallApiResponse = /** status 200 Success */ RollCall;
export type EndRollCallApiArg = {
  id: string;
};
export type ListOwnRollCallEntriesApiResponse = /** status 200 Success */ {
  items: OwnRollCallEntry[];
  nextCursor: string | null;
};
export type ListOwnRollCallEntriesApiArg = {
  cursor?: string;
  limit?: number;
};
export type MarkRollCallEntryApiResponse =
  /** status 200 Success */ RollCallEntry;
export type MarkRollCallEntryApiArg = {
  id: string;
  body: {
    isSafe: boolean;
    /** When the mark was made. Default: now */
    markedAt?: string;
  };
};
export type ListStaffApiResponse = /** status 200 Success */ {
  items: StaffMember[];
  nextCursor: string | null;
};
export type ListStaffApiArg = {
  cursor?: string;
  limit?: number;
};
export type GetStaffMemberApiResponse = /** status 200 Success */ StaffMember;
export type GetStaffMemberApiArg = {
  id: string;
};
export type UpdateStaffMemberApiResponse =
  /** status 200 Success */ StaffMember;
export type UpdateStaffMemberApiArg = {
  id: string;
  body: {
    role?: FacilityRole;
    /** An empty array means every location */
    locationIds?: string[];
  };
};
export type RemoveStaffMemberApiResponse = unknown;
export type RemoveStaffMemberApiArg = {
  id: string;
};
export type ListVendorsApiResponse = /** status 200 Success */ {
  items: VendorSummary[];
  nextCursor: string | null;
};
export type ListVendorsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateVendorApiResponse = /** status 201 Success */ VendorProfile;
export type CreateVendorApiArg = {
  body: {
    name: string;
    contactEmail: string;
  };
};
export type GetVendorApiResponse = /** status 200 Success */ Vendor;
export type GetVendorApiArg = {
  id: string;
};
export type UpdateVendorApiResponse = /** status 200 Success */ VendorProfile;
export type UpdateVendorApiArg = {
  id: string;
  body: {
    name?: string;
    contactEmail?: string;
  };
};
export type JoinVendorApiResponse = /** status 200 Success */ Employee;
export type JoinVendorApiArg = {
  body: {
    inviteCode: string;
    fullName: string;
  };
};
export type RegenerateVendorInviteCodeApiResponse =
  /** status 200 Success */ VendorProfile;
export type RegenerateVendorInviteCodeApiArg = {
  id: string;
};
export type ListVisitsApiResponse = /** status 200 Success */ {
  items: Visit[];
  nextCursor: string | null;
};
export type ListVisitsApiArg = {
  cursor?: string;
  limit?: number;
  state?: VisitState | VisitState[];
  employeeId?: string;
  hasFailures?: boolean;
};
export type CheckInByNameApiResponse = /** status 200 Success */ Visit;
export type CheckInByNameApiArg = {
  body: {
    employeeId: string;
    locationId: string;
  };
};
export type ScanQrCodeApiResponse = /** status 200 Success */ Visit;
export type ScanQrCodeApiArg = {
  body: {
    qrToken: string;
    position?: {
      lat: number;
      lng: number;
      accuracyM?: number;
    };
  };
};
export type GetVisitApiResponse = /** status 200 Success */ Visit;
export type GetVisitApiArg = {
  id: string;
};
export type DecideVisitApiResponse = /** status 200 Success */ Visit;
export type DecideVisitApiArg = {
  id: string;
  body: {
    decision: "grant" | "deny";
    reason?: string;
    denyReasonCode?: DenyReasonCode;
  };
};
export type AskAdminApiResponse = /** status 200 Success */ Visit;
export type AskAdminApiArg = {
  id: string;
};
export type CancelVisitApiResponse = /** status 200 Success */ Visit;
export type CancelVisitApiArg = {
  id: string;
};
export type CheckOutVisitApiResponse = /** status 200 Success */ Visit;
export type CheckOutVisitApiArg = {
  id: string;
};
export type AccessOverride = {
  id: string;
  facilityId: string;
  locationId: string;
  locationName: string;
  vendorId: string;
  vendorName: string;
  employeeId: string;
  employeeName: string;
  portraitId: string | null;
  start: string;
  end: string;
  reason: string;
  createdByName: string;
  revokedAt: string | null;
};
export type ErrorResponse = {
  code: string;
  message: string;
  fields?: {
    [key: string]: string;
  };
  details?: {
    [key: string]: string | number;
  };
};
export type AccessWindow = {
  id: string;
  facilityId: string;
  facilityName: string;
  locationId: string;
  locationName: string;
  vendorId: string;
  vendorName: string;
  /** Null means every employee of the vendor */
  groupId: string | null;
  groupName: string | null;
  days: number[];
  startTime: string;
  /** A value at or before startTime is on the next day */
  endTime: string;
  fromDate: string;
  toDate: string | null;
};
export type Locale = "en" | "es";
export type Role = "admin" | "security" | "vendor_admin" | "employee";
export type Membership = {
  /** For role employee, also the employee ID */
  id: string;
  role: Role;
  /** The facility ID or the vendor ID */
  organizationId: string;
  organizationName: string;
  /** The facility's time zone; null for vendor roles */
  timezone: string | null;
  locationIds: string[];
};
export type PendingInvitation = {
  id: string;
  role: Role;
  organizationName: string;
  expiresAt: string;
};
export type Account = {
  id: string;
  email: string;
  fullName: string | null;
  locale: Locale;
  memberships: Membership[];
  invitations: PendingInvitation[];
};
export type VendorStatus =
  "pending" | "approved" | "denied" | "suspended" | "locked";
export type DocumentType =
  | "general_liability"
  | "workers_compensation"
  | "auto_liability"
  | "criminal_record"
  | "photo_id"
  | "other";
export type OwnerType = "vendor" | "employee";
export type DocumentSummary = {
  id: string;
  type: DocumentType;
  vendorId: string;
  ownerType: OwnerType;
  ownerId: string;
  ownerName: string;
  expiresOn: string;
};
export type VendorLock = {
  facilityId: string;
  facilityName: string;
  /** Null when an employee asks and the document is a coworker's */
  document: DocumentSummary | null;
  /** A document of the same type that expires later awaits review */
  hasSubmittedRenewal: boolean;
};
export type VendorFacility = {
  facilityId: string;
  name: string;
  timezone: string;
  status: VendorStatus;
  reason: string | null;
};
export type Vendor = {
  id: string;
  name: string;
  /** Enabled employees; for a facility, only those submitted to it */
  employeeCount: number;
  /** Sent to facility admins only */
  status?: VendorStatus;
  contactEmail: string;
  /** The groups to which the counted employees belong */
  groupCount: number;
  /** Sent to facility admins only */
  reason?: string | null;
  /** Sent to facility admins while status is locked */
  lock?: VendorLock;
  /** Sent to vendor admins only */
  inviteCode?: string;
  /** Sent to vendor admins only */
  facilities?: VendorFacility[];
};
export type ReviewItem = {
  /** The document, vendor or employee ID, according to kind */
  id: string;
  kind: "document" | "vendor" | "employee";
  vendorName: string;
  employeeName: string | null;
  portraitId: string | null;
  documentType: DocumentType | null;
  submittedAt: string;
};
export type ReviewCounts = {
  /** 100 means 100 or more */
  pendingCount: number;
  /** 100 means 100 or more */
  expiringCount: number;
};
export type QueuePosition = {
  /** Starts at 1; 100 means 100 or later */
  position: number;
  /** 100 means 100 or more */
  itemCount: number;
  nextItem: {
    /** The document, vendor or employee ID, according to kind */
    id: string;
    kind: "document" | "vendor" | "employee";
  } | null;
};
export type DocumentReviewContext = {
  /** Null when the record is not in the review queue */
  queue: QueuePosition | null;
  /** Nobody reviews their own employee record or personal documents */
  isOwnRecord: boolean;
  minimumComparison: {
    minimumAmount: number;
    isMet: boolean;
  } | null;
  previousCoverage: {
    expiresOn: string;
    gapDayCount: number;
  } | null;
  /** Approving the document lifts the vendor's lock */
  liftsLock: boolean;
};
export type DocumentReviewStatus =
  "submitted" | "approved" | "rejected" | "expired";
export type DocumentValidity =
  "valid" | "not_yet_valid" | "submitted" | "expired" | "rejected";
export type DocumentReview = {
  facilityId: string;
  facilityName: string;
  status: DocumentReviewStatus;
  validity: DocumentValidity;
  reason: string | null;
};
export type Document = {
  id: string;
  vendorId: string;
  vendorName: string;
  ownerType: OwnerType;
  ownerId: string;
  ownerName: string;
  type: DocumentType;
  fileName: string;
  mimeType: string;
  pageCount: number;
  issuedOn: string | null;
  expiresOn: string | null;
  eachOccurrenceAmount: number | null;
  createdAt: string;
  /** One per facility, the least favorable first. A facility receives only its own */
  reviews: DocumentReview[];
  /** Of the first review, if any */
  status: DocumentReviewStatus | null;
  /** Of the first review, if any */
  reason: string | null;
};
export type FailureCode =
  | "vendor_not_approved"
  | "vendor_suspended"
  | "vendor_locked"
  | "employee_not_approved"
  | "employee_disabled"
  | "document_missing"
  | "document_not_approved"
  | "document_not_yet_valid"
  | "document_expired"
  | "outside_access_window";
export type AccessFailure = {
  code: FailureCode;
  approvalStatus?: "not_submitted" | "pending" | "rejected";
  documentType?: DocumentType;
  ownerType?: OwnerType;
  issuedOn?: string | null;
  expiresOn?: string | null;
  allowedHours?: {
    days: number[];
    startTime: string;
    endTime: string;
    /** Only for hours that have not begun */
    fromDate?: string;
  }[];
};
export type EmployeeReviewContext = {
  /** Null when the record is not in the review queue */
  queue: QueuePosition | null;
  /** Nobody reviews their own employee record or personal documents */
  isOwnRecord: boolean;
  /** The unmet personal requirements */
  documentFailures: AccessFailure[];
  lastRejection: {
    reason: string;
    reviewerName: string | null;
    rejectedAt: string;
  } | null;
};
export type EmployeeStatus =
  "invited" | "pending" | "approved" | "rejected" | "disabled";
export type EmployeeFacility = {
  facilityId: string;
  name: string;
  status: EmployeeStatus;
  reason: string | null;
};
export type Employee = {
  id: string;
  fullName: string;
  vendorId: string;
  vendorName: string;
  groupId: string | null;
  groupName: string | null;
  portraitId: string | null;
  /** An admin's own facility; for vendor roles the most urgent. Not sent to security */
  status?: EmployeeStatus;
  /** Sent to facility admins only. With status pending, the earlier rejection */
  reason?: string | null;
  /** Sent to vendor roles only */
  email?: string | null;
  /** Sent to vendor roles only */
  portraitCreatedAt?: string | null;
  /** Sent to vendor roles only */
  hasAccount?: boolean;
  /** Sent to vendor roles only */
  facilities?: EmployeeFacility[];
};
export type AuditAction =
  | "account.update"
  | "account.delete"
  | "facility.create"
  | "facility.update"
  | "facility.regenerate_invite_code"
  | "location.create"
  | "location.update"
  | "location.regenerate_qr_token"
  | "resource.create"
  | "resource.update"
  | "invitation.create"
  | "invitation.accept"
  | "invitation.decline"
  | "invitation.revoke"
  | "staff.update"
  | "staff.remove"
  | "vendor.create"
  | "vendor.update"
  | "vendor.regenerate_invite_code"
  | "vendor.join"
  | "vendor.approve"
  | "vendor.deny"
  | "vendor.suspend"
  | "vendor.reinstate"
  | "vendor.lock"
  | "vendor.unlock"
  | "group.create"
  | "group.update"
  | "employee.create"
  | "employee.import"
  | "employee.join"
  | "employee.update"
  | "employee.disable"
  | "employee.enable"
  | "employee.submit"
  | "employee.withdraw"
  | "employee.approve"
  | "employee.reject"
  | "employee.update_portrait"
  | "employee.delete_portrait"
  | "employee.delete_files"
  | "document.upload"
  | "document.share"
  | "document.open"
  | "document.approve"
  | "document.reject"
  | "document.expire"
  | "access_window.create"
  | "access_window.update"
  | "access_window.delete"
  | "access_override.create"
  | "access_override.revoke"
  | "booking.create"
  | "booking.update"
  | "booking.delete"
  | "visit.request"
  | "visit.request_by_name"
  | "visit.alarm"
  | "visit.ask_admin"
  | "visit.escalate"
  | "visit.grant"
  | "visit.deny"
  | "visit.cancel"
  | "visit.time_out"
  | "visit.supersede"
  | "visit.flag"
  | "visit.enable_auto_check_out"
  | "visit.disable_auto_check_out"
  | "visit.check_out"
  | "visit.auto_check_out"
  | "roll_call.start"
  | "roll_call.mark_safe"
  | "roll_call.unmark_safe"
  | "roll_call.end"
  | "report.create"
  | "report.update"
  | "report.delete"
  | "report.email";
export type AuditCategory =
  | "approvals"
  | "visits"
  | "documents"
  | "vendors"
  | "schedule"
  | "settings"
  | "staff"
  | "roll_calls"
  | "reports";
export type AuditEvent = {
  id: string;
  action: AuditAction;
  category: AuditCategory;
  /** Null for a change that no user made */
  actorName: string | null;
  subjectId: string;
  subjectName: string;
  locationName: string | null;
  /** What happened, in the reader's locale */
  sentence: string;
  /** The reason or the changed fields, in the reader's locale */
  note: string | null;
  createdAt: string;
};
export type VisitState =
  | "requested"
  | "granted"
  | "denied"
  | "alarm"
  | "cancelled"
  | "checked_out"
  | "auto_checked_out";
export type Credential = {
  documentType: DocumentType;
  ownerType: OwnerType;
  expiresOn: string | null;
};
export type MatchedHours = {
  startTime: string;
  endTime: string;
  isOverride: boolean;
};
export type ResourceKind = "dock" | "elevator";
export type Assignment = {
  /** The booking ID */
  id: string;
  kind: ResourceKind;
  label: string;
  locationId: string;
  locationName: string;
  start: string;
  end: string;
};
export type Proximity = "inside" | "outside" | "unknown";
export type VisitFlag =
  | "vendor_suspended"
  | "vendor_denied"
  | "vendor_locked"
  | "employee_rejected"
  | "employee_withdrawn"
  | "employee_disabled";
export type NoPassReason = "other_location" | "overdue" | "check_failed";
export type DenyReasonCode = "photo_mismatch" | "not_at_desk" | "not_expected";
export type CancelReason = "employee" | "timeout" | "superseded";
export type Visit = {
  id: string;
  state: VisitState;
  facilityId: string;
  facilityName: string;
  timezone: string;
  locationId: string;
  locationName: string;
  vendorId: string;
  vendorName: string;
  employeeId: string;
  employeeName: string;
  groupName: string | null;
  portraitId: string | null;
  failures: AccessFailure[];
  credentials: Credential[];
  matchedHours: MatchedHours | null;
  /** Empty unless the visit is open */
  assignments: Assignment[];
  proximity: Proximity;
  isCheckInByName: boolean;
  /** Why access was withdrawn after the grant */
  flag: VisitFlag | null;
  /** Still on site more than 14 hours after the grant */
  isOverdue: boolean;
  /** Why an open visit gives no pass */
  noPassReason: NoPassReason | null;
  requestedAt: string;
  lastVisitAt: string | null;
  escalatedAt: string | null;
  adminAskedAt: string | null;
  decidedAt: string | null;
  decidedBy: string | null;
  decidedByName: string | null;
  denyReasonCode: DenyReasonCode | null;
  denyReason: string | null;
  cancelReason: CancelReason | null;
  /** The visit that superseded this alarm */
  successorId: string | null;
  checkOutAt: string | null;
  isAutoCheckOutEnabled: boolean;
};
export type PositionFix = {
  lat: number;
  lng: number;
  accuracyM?: number;
  recordedAt?: string;
};
export type Booking = Assignment & {
  resourceId: string;
  facilityId: string;
  facilityName: string;
  timezone: string;
  /** YYYY-MM-DDTHH:mm in facility time */
  startLocal: string;
  /** YYYY-MM-DDTHH:mm in facility time */
  endLocal: string;
  employeeId: string | null;
  employeeName: string | null;
  portraitId: string | null;
  groupId: string | null;
  groupName: string | null;
  /** Null when the facility holds the resource */
  vendorId: string | null;
  vendorName: string | null;
};
export type RequirementStatus =
  "valid" | "not_yet_valid" | "submitted" | "expired" | "rejected" | "missing";
export type DocumentRequirement = {
  type: DocumentType;
  status: RequirementStatus;
  /** The document that determines status */
  document: {
    id: string;
    issuedOn: string | null;
    expiresOn: string | null;
    reason: string | null;
  } | null;
  /** An unexpired document of this type that the facility has not received */
  shareableDocumentId: string | null;
};
export type FacilityRequirements = {
  facilityId: string;
  facilityName: string;
  minimumLiabilityAmount: number | null;
  requirements: DocumentRequirement[];
};
export type OwnerRequirements = {
  ownerName: string;
  facilities: FacilityRequirements[];
};
export type ImportRowStatus = "new" | "existing" | "invalid";
export type ImportRowError =
  | "name_missing"
  | "name_invalid"
  | "name_duplicate"
  | "email_invalid"
  | "email_duplicate"
  | "group_invalid"
  | "group_disabled"
  | "extra_cells";
export type ImportRow = {
  /** As a spreadsheet shows it, starting at 1 */
  rowNumber: number;
  fullName: string;
  email: string | null;
  groupName: string | null;
  status: ImportRowStatus;
  errors: ImportRowError[];
};
export type ImportResult = {
  newCount: number;
  existingCount: number;
  invalidCount: number;
  newGroupNames: string[];
  rows: ImportRow[];
};
export type ExpiringDocument = {
  id: string;
  type: DocumentType;
  vendorId: string;
  ownerType: OwnerType;
  ownerId: string;
  ownerName: string;
  expiresOn: string;
  vendorName: string;
  daysLeft: number;
  /** A document of the same type that expires later awaits review */
  hasSubmittedRenewal: boolean;
};
export type ExpiryWarning = {
  document: DocumentSummary;
  daysLeft: number;
  /** The facilities that lock the vendor when the document lapses */
  lockoutFacilityNames: string[];
  /** A document of the same type that expires later awaits review */
  hasSubmittedRenewal: boolean;
};
export type ExpiryStatus = {
  locks: VendorLock[];
  warnings: ExpiryWarning[];
};
export type Facility = {
  id: string;
  name: string;
  timezone: string;
  inviteCode: string;
  lockoutOnExpiry: boolean;
  warnDays: number;
  requiredVendorDocumentTypes: DocumentType[];
  requiredEmployeeDocumentTypes: DocumentType[];
  /** Each occurrence, in whole dollars */
  minimumLiabilityAmount: number | null;
  createdAt: string;
};
export type FacilityLink = {
  facilityId: string;
  vendorId: string;
  /** The facility's name */
  name: string;
  status: "pending" | "approved" | "denied" | "suspended" | "locked";
  reason: string | null;
};
export type TimeZone = {
  id: string;
  city: string;
  name: string;
};
export type Group = {
  id: string;
  vendorId: string;
  name: string;
  active: boolean;
  /** The enabled members that the caller may see */
  employeeCount: number;
};
export type Invitation = {
  id: string;
  email: string;
  role: Role;
  locationIds: string[];
  employeeId: string | null;
  createdAt: string;
  expiresAt: string;
};
export type OnSiteVisit = {
  id: string;
  locationId: string;
  locationName: string;
  vendorName: string;
  employeeName: string;
  portraitId: string | null;
  /** Empty unless the visit is open */
  assignments: Assignment[];
  /** Why access was withdrawn after the grant */
  flag: VisitFlag | null;
  /** Still on site more than 14 hours after the grant */
  isOverdue: boolean;
  isAutoCheckOutEnabled: boolean;
  decidedAt: string;
};
export type Resource = {
  id: string;
  locationId: string;
  kind: ResourceKind;
  label: string;
  active: boolean;
};
export type Location = {
  id: string;
  facilityId: string;
  name: string;
  lat: number;
  lng: number;
  radiusM: number;
  active: boolean;
  /** Sent to facility admins only */
  qrToken?: string;
  resources: Resource[];
};
export type NotificationKind =
  | "admin_asked"
  | "alarm"
  | "auto_check_out"
  | "crew_submitted"
  | "document_approved"
  | "document_expiring"
  | "document_rejected"
  | "document_submitted"
  | "employee_approved"
  | "employee_identity_changed"
  | "employee_rejected"
  | "employee_submitted"
  | "entry_request"
  | "evacuation"
  | "request_timed_out"
  | "request_unanswered"
  | "roll_call_started"
  | "vendor_approved"
  | "vendor_denied"
  | "vendor_joined"
  | "vendor_locked"
  | "vendor_suspended"
  | "vendor_unlocked"
  | "visit_flagged";
export type SubjectType =
  "visit" | "document" | "vendor" | "employee" | "roll_call" | "report";
export type Notification = {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  subjectType: SubjectType;
  subjectId: string;
  visitId: string | null;
  createdAt: string;
  readAt: string | null;
};
export type SetupProgress = {
  hasLocation: boolean;
  hasVendor: boolean;
  /** Also true while an officer's invitation is pending */
  hasSecurityOfficer: boolean;
  hasAccessWindow: boolean;
};
export type AdminOverview = {
  pendingCount: number;
  expiringCount: number;
  /** Null once the first-run checklist is not needed */
  setup: SetupProgress | null;
};
export type Overview = {
  onSiteCount: number;
  /** Vendors that have someone on site */
  vendorCount: number;
  /** The on-site count at each recent full hour, oldest first */
  onSiteByHour: {
    time: string;
    count: number;
  }[];
  /** Requests and alarms that await a decision */
  waitingCount: number;
  /** Today's visits with failures, whatever their later state */
  alarmCount: number;
  /** Sent to facility admins only */
  admin?: AdminOverview;
};
export type PushTokenInput = {
  token: string;
  platform: "ios" | "android";
  modelName?: string | null;
  osVersion?: string | null;
};
export type DayHours = {
  startTime: string;
  endTime: string;
  isOverride: boolean;
  /** Empty means every location */
  locationNames: string[];
};
export type Readiness = {
  /** Identifies the pair of employeeId and facilityId */
  id: string;
  employeeId: string;
  employeeName: string;
  portraitId: string | null;
  facilityId: string;
  facilityName: string;
  timezone: string;
  date: string;
  /** True exactly when failures is empty */
  isCleared: boolean;
  /** Whether a scan at some location would pass now. False unless date is today */
  canEnterNow: boolean;
  failures: AccessFailure[];
  hours: DayHours[];
  /** Empty unless date is today */
  assignments: Assignment[];
};
export type ReadinessTotal = {
  facilityId: string;
  facilityName: string;
  /** Enabled employees who are submitted to the facility */
  employeeCount: number;
  clearedCount: number;
  /** Employees whose only failure is a day without hours */
  unscheduledCount: number;
};
export type BlockedEmployee = {
  employeeId: string;
  employeeName: string;
  portraitId: string | null;
  failures: AccessFailure[];
};
export type VendorReadiness = {
  /** Of the vendor's status and company documents */
  failures: AccessFailure[];
  /** Whether any access window has not ended yet */
  hasAccessHours: boolean;
  employeeCount: number;
  /** Employees without a failure of their own */
  readyCount: number;
  /** The first 20 others, by name */
  blockedEmployees: BlockedEmployee[];
};
export type ReportPeriod = "realtime" | "weekly" | "monthly" | "custom";
export type ReportOutcome =
  "granted" | "auto_checked_out" | "denied" | "alarm" | "cancelled";
export type ReportFilterSummary = {
  /** Empty for every vendor */
  vendorNames: string[];
  /** Within the location limit; null for every location */
  locationNames: string[] | null;
  /** Empty for every outcome */
  outcomes: ReportOutcome[];
};
export type VendorTotal = {
  vendorId: string;
  vendorName: string;
  hours: number;
  visitCount: number;
};
export type DayTotal = {
  date: string;
  hours: number;
};
export type ReportColumnKey =
  | "employee"
  | "vendor"
  | "group"
  | "location"
  | "outcome"
  | "checkedIn"
  | "checkedOut"
  | "hours"
  | "decidedBy"
  | "reason"
  | "dock"
  | "elevator";
export type ReportColumn = {
  key: ReportColumnKey;
  header: string;
};
export type ReportRow = {
  /** The visit ID */
  id: string;
  /** In the order of columns */
  cells: (string | null)[];
};
export type ReportResult = {
  name: string;
  period: ReportPeriod;
  /** Null, like toDate, for period realtime */
  fromDate: string | null;
  toDate: string | null;
  timezone: string;
  generatedAt: string;
  filterSummary: ReportFilterSummary;
  totals: {
    hours: number;
    visitCount: number;
    vendorCount: number;
  };
  /** Most hours first */
  hoursByVendor: VendorTotal[];
  /** Every date of the period */
  hoursByDay: DayTotal[];
  columns: ReportColumn[];
  items: ReportRow[];
  nextCursor: string | null;
};
export type SavedReport = {
  id: string;
  name: string;
  period: ReportPeriod;
  fromDate: string | null;
  toDate: string | null;
  filters: {
    vendorIds: string[];
    locationIds: string[];
    outcomes: ReportOutcome[];
  };
  filterSummary: ReportFilterSummary;
  columns: ReportColumnKey[];
  recipients: string[];
  nextRunAt: string | null;
  lastDeliveredAt: string | null;
  /** Null unless there are failedRecipients */
  lastFailedAt: string | null;
  failedRecipients: string[];
};
export type NewReport = {
  name: string;
  period: ReportPeriod;
  fromDate?: string | null;
  toDate?: string | null;
  filters?: {
    vendorIds?: string[];
    locationIds?: string[];
    outcomes?: ReportOutcome[];
  };
  /** Default: every column */
  columns?: ReportColumnKey[];
  recipients?: string[];
};
export type RollCallSummary = {
  id: string;
  facilityId: string;
  startedAt: string;
  startedByName: string;
  endedAt: string | null;
  endedByName: string | null;
  /** Null until the roll call has ended */
  durationSeconds: number | null;
  /** In the whole facility, whatever the reader's location limit */
  entryCount: number;
  /** In the whole facility, whatever the reader's location limit */
  safeCount: number;
};
export type RollCallEntry = {
  id: string;
  rollCallId: string;
  employeeId: string;
  employeeName: string;
  portraitId: string | null;
  vendorId: string;
  vendorName: string;
  locationId: string;
  locationName: string;
  isSafe: boolean;
  markedAt: string | null;
  markedByName: string | null;
};
export type RollCall = {
  id: string;
  facilityId: string;
  startedAt: string;
  startedByName: string;
  endedAt: string | null;
  endedByName: string | null;
  /** Null until the roll call has ended */
  durationSeconds: number | null;
  /** In the whole facility, whatever the reader's location limit */
  entryCount: number;
  /** In the whole facility, whatever the reader's location limit */
  safeCount: number;
  /** At the reader's locations, by vendor and name */
  entries: RollCallEntry[];
};
export type OwnRollCallEntry = {
  id: string;
  rollCallId: string;
  employeeId: string;
  employeeName: string;
  portraitId: string | null;
  vendorId: string;
  vendorName: string;
  locationId: string;
  locationName: string;
  isSafe: boolean;
  markedAt: string | null;
  markedByName: string | null;
  facilityName: string;
  timezone: string;
  startedAt: string;
};
export type StaffMember = {
  /** The membership ID */
  id: string;
  userId: string;
  fullName: string | null;
  email: string;
  role: Role;
  locationIds: string[];
};
export type FacilityRole = "admin" | "security";
export type VendorSummary = {
  id: string;
  name: string;
  /** Enabled employees; for a facility, only those submitted to it */
  employeeCount: number;
  /** Sent to facility admins only */
  status?: VendorStatus;
};
export type VendorProfile = {
  id: string;
  name: string;
  contactEmail: string;
  inviteCode: string;
};
export const {
  useListAccessOverridesQuery,
  useLazyListAccessOverridesQuery,
  useCreateAccessOverrideMutation,
  useRevokeAccessOverrideMutation,
  useListAccessWindowsQuery,
  useLazyListAccessWindowsQuery,
  useCreateAccessWindowMutation,
  useCreateAccessWindowsMutation,
  useGetAccessWindowQuery,
  useLazyGetAccessWindowQuery,
  useUpdateAccessWindowMutation,
  useDeleteAccessWindowMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useUpdateAccountMutation,
  useDeleteAccountMutation,
  useDecideVendorAccessMutation,
  useListReviewItemsQuery,
  useLazyListReviewItemsQuery,
  useGetReviewCountsQuery,
  useLazyGetReviewCountsQuery,
  useGetDocumentReviewContextQuery,
  useLazyGetDocumentReviewContextQuery,
  useReviewDocumentMutation,
  useGetEmployeeReviewContextQuery,
  useLazyGetEmployeeReviewContextQuery,
  useReviewEmployeeMutation,
  useListAuditEventsQuery,
  useLazyListAuditEventsQuery,
  useExportAuditCsvQuery,
  useLazyExportAuditCsvQuery,
  useListVisitEventsQuery,
  useLazyListVisitEventsQuery,
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
  useRevokeSessionMutation,
  useRecordPositionMutation,
  useSetAutoCheckOutMutation,
  useListBookingsQuery,
  useLazyListBookingsQuery,
  useCreateBookingMutation,
  useGetBookingQuery,
  useLazyGetBookingQuery,
  useUpdateBookingMutation,
  useDeleteBookingMutation,
  useListDocumentsQuery,
  useLazyListDocumentsQuery,
  useUploadDocumentMutation,
  useGetDocumentQuery,
  useLazyGetDocumentQuery,
  useGetDocumentFileQuery,
  useLazyGetDocumentFileQuery,
  useGetDocumentPageQuery,
  useLazyGetDocumentPageQuery,
  useShareDocumentMutation,
  useGetDocumentRequirementsQuery,
  useLazyGetDocumentRequirementsQuery,
  useListEmployeesQuery,
  useLazyListEmployeesQuery,
  useCreateEmployeeMutation,
  useListUnsubmittedEmployeesQuery,
  useLazyListUnsubmittedEmployeesQuery,
  useGetEmployeeQuery,
  useLazyGetEmployeeQuery,
  useUpdateEmployeeMutation,
  useDisableEmployeeMutation,
  useEnableEmployeeMutation,
  useSubmitEmployeeMutation,
  useSubmitEmployeesMutation,
  useWithdrawEmployeeMutation,
  useImportEmployeesMutation,
  useGetImportTemplateQuery,
  useLazyGetImportTemplateQuery,
  useListExpiringDocumentsQuery,
  useLazyListExpiringDocumentsQuery,
  useGetExpiryStatusQuery,
  useLazyGetExpiryStatusQuery,
  useCreateFacilityMutation,
  useJoinFacilityMutation,
  useGetFacilityQuery,
  useLazyGetFacilityQuery,
  useUpdateFacilityMutation,
  useRegenerateFacilityInviteCodeMutation,
  useListTimeZonesQuery,
  useLazyListTimeZonesQuery,
  useListGroupsQuery,
  useLazyListGroupsQuery,
  useCreateGroupMutation,
  useUpdateGroupMutation,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useListInvitationsQuery,
  useLazyListInvitationsQuery,
  useCreateInvitationMutation,
  useRevokeInvitationMutation,
  useAcceptInvitationMutation,
  useDeclineInvitationMutation,
  useListOnSiteVisitsQuery,
  useLazyListOnSiteVisitsQuery,
  useListLocationsQuery,
  useLazyListLocationsQuery,
  useCreateLocationMutation,
  useGetLocationQuery,
  useLazyGetLocationQuery,
  useUpdateLocationMutation,
  useRegenerateQrTokenMutation,
  useCreateResourceMutation,
  useUpdateResourceMutation,
  useGetMapSettingsQuery,
  useLazyGetMapSettingsQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useGetUnreadCountQuery,
  useLazyGetUnreadCountQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useGetOverviewQuery,
  useLazyGetOverviewQuery,
  useGetPortraitFileQuery,
  useLazyGetPortraitFileQuery,
  useUploadPortraitMutation,
  useDeletePortraitMutation,
  useRegisterPushTokenMutation,
  useListReadinessQuery,
  useLazyListReadinessQuery,
  useListReadinessTotalsQuery,
  useLazyListReadinessTotalsQuery,
  useGetVendorReadinessQuery,
  useLazyGetVendorReadinessQuery,
  useRunReportQuery,
  useLazyRunReportQuery,
  useExportReportCsvQuery,
  useLazyExportReportCsvQuery,
  usePrintReportQuery,
  useLazyPrintReportQuery,
  useEmailReportMutation,
  useRunReportPreviewQuery,
  useLazyRunReportPreviewQuery,
  useExportReportPreviewCsvQuery,
  useLazyExportReportPreviewCsvQuery,
  usePrintReportPreviewQuery,
  useLazyPrintReportPreviewQuery,
  useEmailReportPreviewMutation,
  useListReportsQuery,
  useLazyListReportsQuery,
  useCreateReportMutation,
  useGetReportQuery,
  useLazyGetReportQuery,
  useUpdateReportMutation,
  useDeleteReportMutation,
  useListRollCallsQuery,
  useLazyListRollCallsQuery,
  useStartRollCallMutation,
  useGetRollCallQuery,
  useLazyGetRollCallQuery,
  useEndRollCallMutation,
  useListOwnRollCallEntriesQuery,
  useLazyListOwnRollCallEntriesQuery,
  useMarkRollCallEntryMutation,
  useListStaffQuery,
  useLazyListStaffQuery,
  useGetStaffMemberQuery,
  useLazyGetStaffMemberQuery,
  useUpdateStaffMemberMutation,
  useRemoveStaffMemberMutation,
  useListVendorsQuery,
  useLazyListVendorsQuery,
  useCreateVendorMutation,
  useGetVendorQuery,
  useLazyGetVendorQuery,
  useUpdateVendorMutation,
  useJoinVendorMutation,
  useRegenerateVendorInviteCodeMutation,
  useListVisitsQuery,
  useLazyListVisitsQuery,
  useCheckInByNameMutation,
  useScanQrCodeMutation,
  useGetVisitQuery,
  useLazyGetVisitQuery,
  useDecideVisitMutation,
  useAskAdminMutation,
  useCancelVisitMutation,
  useCheckOutVisitMutation,
} = injectedRtkApi;
