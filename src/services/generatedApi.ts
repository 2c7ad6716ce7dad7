import {baseApi as api} from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: build => ({
    pushChanges: build.mutation<PushChangesApiResponse, PushChangesApiArg>({
      query: queryArg => ({url: `/changes`, method: 'POST', body: queryArg.body}),
    }),
    listAppliedChanges: build.query<ListAppliedChangesApiResponse, ListAppliedChangesApiArg>({
      query: queryArg => ({
        url: `/changes/applied`,
        params: {
          ids: queryArg.ids,
        },
      }),
    }),
    transitionOrder: build.mutation<TransitionOrderApiResponse, TransitionOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/transition`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    assignOrder: build.mutation<AssignOrderApiResponse, AssignOrderApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/assign`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    applyAudit: build.mutation<ApplyAuditApiResponse, ApplyAuditApiArg>({
      query: queryArg => ({
        url: `/audits/${encodeURIComponent(String(queryArg.id))}/apply`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    assignOrders: build.mutation<AssignOrdersApiResponse, AssignOrdersApiArg>({
      query: queryArg => ({url: `/assignments`, method: 'POST', body: queryArg.body}),
    }),
    pullChanges: build.query<PullChangesApiResponse, PullChangesApiArg>({
      query: queryArg => ({
        url: `/sync`,
        params: {
          since: queryArg.since,
        },
      }),
    }),
    listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
      query: queryArg => ({
        url: `/orders`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          status: queryArg.status,
          channel: queryArg.channel,
          created_from: queryArg.createdFrom,
          created_to: queryArg.createdTo,
          unpaid: queryArg.unpaid,
          sold: queryArg.sold,
          was_packed: queryArg.wasPacked,
          driver_member_id: queryArg.driverMemberId,
          product_id: queryArg.productId,
          customer_key: queryArg.customerKey,
          activity: queryArg.activity,
          activity_from: queryArg.activityFrom,
          activity_to: queryArg.activityTo,
          activity_member_id: queryArg.activityMemberId,
          activity_method: queryArg.activityMethod,
        },
      }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: queryArg => ({url: `/orders/${encodeURIComponent(String(queryArg.id))}`}),
    }),
    listStockMovements: build.query<ListStockMovementsApiResponse, ListStockMovementsApiArg>({
      query: queryArg => ({
        url: `/products/${encodeURIComponent(String(queryArg.id))}/movements`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: queryArg => ({
        url: `/photos/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PUT',
        body: queryArg.photoContent,
      }),
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: queryArg => ({
        url: `/photos/${encodeURIComponent(String(queryArg.id))}`,
        params: {
          size: queryArg.size,
        },
      }),
    }),
    listAudits: build.query<ListAuditsApiResponse, ListAuditsApiArg>({
      query: queryArg => ({
        url: `/audits`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getAudit: build.query<GetAuditApiResponse, GetAuditApiArg>({
      query: queryArg => ({url: `/audits/${encodeURIComponent(String(queryArg.id))}`}),
    }),
    listCashHandIns: build.query<ListCashHandInsApiResponse, ListCashHandInsApiArg>({
      query: queryArg => ({
        url: `/cash-hand-ins`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    createTrackingLink: build.mutation<CreateTrackingLinkApiResponse, CreateTrackingLinkApiArg>({
      query: queryArg => ({
        url: `/orders/${encodeURIComponent(String(queryArg.id))}/tracking-link`,
        method: 'POST',
      }),
    }),
    getTrackingPage: build.query<GetTrackingPageApiResponse, GetTrackingPageApiArg>({
      query: queryArg => ({
        url: `/track`,
        params: {
          token: queryArg.token,
        },
      }),
    }),
    listCustomers: build.query<ListCustomersApiResponse, ListCustomersApiArg>({
      query: queryArg => ({
        url: `/customers`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          search: queryArg.search,
          sort: queryArg.sort,
        },
      }),
    }),
    getCustomer: build.query<GetCustomerApiResponse, GetCustomerApiArg>({
      query: queryArg => ({
        url: `/customers/lookup`,
        params: {
          customer_key: queryArg.customerKey,
        },
      }),
    }),
    getSalesReport: build.query<GetSalesReportApiResponse, GetSalesReportApiArg>({
      query: queryArg => ({
        url: `/reports/sales`,
        params: {
          first_day: queryArg.firstDay,
          last_day: queryArg.lastDay,
        },
      }),
    }),
    getProductReport: build.query<GetProductReportApiResponse, GetProductReportApiArg>({
      query: queryArg => ({
        url: `/reports/products`,
        params: {
          first_day: queryArg.firstDay,
          last_day: queryArg.lastDay,
        },
      }),
    }),
    getFulfilmentReport: build.query<GetFulfilmentReportApiResponse, GetFulfilmentReportApiArg>({
      query: queryArg => ({
        url: `/reports/fulfilment`,
        params: {
          first_day: queryArg.firstDay,
          last_day: queryArg.lastDay,
        },
      }),
    }),
    getDriverReport: build.query<GetDriverReportApiResponse, GetDriverReportApiArg>({
      query: queryArg => ({
        url: `/reports/drivers`,
        params: {
          first_day: queryArg.firstDay,
          last_day: queryArg.lastDay,
        },
      }),
    }),
    getDayClose: build.query<GetDayCloseApiResponse, GetDayCloseApiArg>({
      query: queryArg => ({
        url: `/reports/day-close`,
        params: {
          day: queryArg.day,
        },
      }),
    }),
    getReorderList: build.query<GetReorderListApiResponse, GetReorderListApiArg>({
      query: queryArg => ({
        url: `/reports/reorder`,
        params: {
          cover_days: queryArg.coverDays,
        },
      }),
    }),
    importProducts: build.mutation<ImportProductsApiResponse, ImportProductsApiArg>({
      query: queryArg => ({url: `/imports/products`, method: 'POST', body: queryArg.body}),
    }),
    importOrders: build.mutation<ImportOrdersApiResponse, ImportOrdersApiArg>({
      query: queryArg => ({url: `/imports/orders`, method: 'POST', body: queryArg.body}),
    }),
    getImport: build.query<GetImportApiResponse, GetImportApiArg>({
      query: queryArg => ({url: `/imports/${encodeURIComponent(String(queryArg.id))}`}),
    }),
    listChannelConnections: build.query<
      ListChannelConnectionsApiResponse,
      ListChannelConnectionsApiArg
    >({
      query: () => ({url: `/channel-connections`}),
    }),
    createChannelConnection: build.mutation<
      CreateChannelConnectionApiResponse,
      CreateChannelConnectionApiArg
    >({
      query: queryArg => ({url: `/channel-connections`, method: 'POST', body: queryArg.body}),
    }),
    replaceChannelSecret: build.mutation<
      ReplaceChannelSecretApiResponse,
      ReplaceChannelSecretApiArg
    >({
      query: queryArg => ({
        url: `/channel-connections/${encodeURIComponent(String(queryArg.id))}/secret`,
        method: 'POST',
      }),
    }),
    revokeChannelConnection: build.mutation<
      RevokeChannelConnectionApiResponse,
      RevokeChannelConnectionApiArg
    >({
      query: queryArg => ({
        url: `/channel-connections/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    sendChannelOrder: build.mutation<SendChannelOrderApiResponse, SendChannelOrderApiArg>({
      query: queryArg => ({url: `/channel-orders`, method: 'POST', body: queryArg.channelOrder}),
    }),
    receiveWooCommerceWebhook: build.mutation<
      ReceiveWooCommerceWebhookApiResponse,
      ReceiveWooCommerceWebhookApiArg
    >({
      query: queryArg => ({
        url: `/webhooks/woocommerce/${encodeURIComponent(String(queryArg.id))}`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    getIntakeStatus: build.query<GetIntakeStatusApiResponse, GetIntakeStatusApiArg>({
      query: () => ({url: `/intake-status`}),
    }),
    dismissRejectedOrder: build.mutation<
      DismissRejectedOrderApiResponse,
      DismissRejectedOrderApiArg
    >({
      query: queryArg => ({
        url: `/rejected-orders/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    getOrdersToMatch: build.query<GetOrdersToMatchApiResponse, GetOrdersToMatchApiArg>({
      query: () => ({url: `/orders-to-match`}),
    }),
    matchProduct: build.mutation<MatchProductApiResponse, MatchProductApiArg>({
      query: queryArg => ({url: `/orders-to-match/matches`, method: 'POST', body: queryArg.body}),
    }),
    createUnmatchedProducts: build.mutation<
      CreateUnmatchedProductsApiResponse,
      CreateUnmatchedProductsApiArg
    >({
      query: queryArg => ({url: `/orders-to-match/products`, method: 'POST', body: queryArg.body}),
    }),
    discardWaitingOrder: build.mutation<DiscardWaitingOrderApiResponse, DiscardWaitingOrderApiArg>({
      query: queryArg => ({
        url: `/orders-to-match/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    listExports: build.query<ListExportsApiResponse, ListExportsApiArg>({
      query: queryArg => ({
        url: `/exports`,
        params: {
          from: queryArg['from'],
        },
      }),
    }),
    downloadExport: build.query<DownloadExportApiResponse, DownloadExportApiArg>({
      query: queryArg => ({
        url: `/exports/${encodeURIComponent(String(queryArg.kind))}`,
        params: {
          from: queryArg['from'],
          part: queryArg.part,
        },
      }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({url: `/health`}),
    }),
    signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
      query: queryArg => ({url: `/auth/signup`, method: 'POST', body: queryArg.body}),
    }),
    logIn: build.mutation<LogInApiResponse, LogInApiArg>({
      query: queryArg => ({url: `/auth/login`, method: 'POST', body: queryArg.body}),
    }),
    refreshTokens: build.mutation<RefreshTokensApiResponse, RefreshTokensApiArg>({
      query: queryArg => ({url: `/auth/refresh`, method: 'POST', body: queryArg.body}),
    }),
    logOut: build.mutation<LogOutApiResponse, LogOutApiArg>({
      query: queryArg => ({url: `/auth/logout`, method: 'POST', body: queryArg.body}),
    }),
    sendMagicLink: build.mutation<SendMagicLinkApiResponse, SendMagicLinkApiArg>({
      query: queryArg => ({url: `/auth/magic`, method: 'POST', body: queryArg.body}),
    }),
    verifyMagicLink: build.mutation<VerifyMagicLinkApiResponse, VerifyMagicLinkApiArg>({
      query: queryArg => ({url: `/auth/magic/verify`, method: 'POST', body: queryArg.body}),
    }),
    sendPasswordReset: build.mutation<SendPasswordResetApiResponse, SendPasswordResetApiArg>({
      query: queryArg => ({url: `/auth/reset`, method: 'POST', body: queryArg.body}),
    }),
    resetPassword: build.mutation<ResetPasswordApiResponse, ResetPasswordApiArg>({
      query: queryArg => ({url: `/auth/reset/verify`, method: 'POST', body: queryArg.body}),
    }),
    getLinkPage: build.query<GetLinkPageApiResponse, GetLinkPageApiArg>({
      query: queryArg => ({
        url: `/links/${encodeURIComponent(String(queryArg.purpose))}`,
        params: {
          token: queryArg.token,
        },
      }),
    }),
    getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
      query: () => ({url: `/me`}),
    }),
    updateAccount: build.mutation<UpdateAccountApiResponse, UpdateAccountApiArg>({
      query: queryArg => ({url: `/me`, method: 'PATCH', body: queryArg.body}),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: queryArg => ({url: `/me/password`, method: 'PUT', body: queryArg.body}),
    }),
    sendEmailConfirmation: build.mutation<
      SendEmailConfirmationApiResponse,
      SendEmailConfirmationApiArg
    >({
      query: () => ({url: `/me/confirmation`, method: 'POST'}),
    }),
    confirmEmail: build.mutation<ConfirmEmailApiResponse, ConfirmEmailApiArg>({
      query: queryArg => ({url: `/me/confirmation/verify`, method: 'POST', body: queryArg.body}),
    }),
    logOutEverywhere: build.mutation<LogOutEverywhereApiResponse, LogOutEverywhereApiArg>({
      query: () => ({url: `/me/sessions`, method: 'DELETE'}),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: queryArg => ({url: `/me/deletion`, method: 'POST', body: queryArg.body}),
    }),
    createBusiness: build.mutation<CreateBusinessApiResponse, CreateBusinessApiArg>({
      query: queryArg => ({url: `/business`, method: 'POST', body: queryArg.body}),
    }),
    updateBusiness: build.mutation<UpdateBusinessApiResponse, UpdateBusinessApiArg>({
      query: queryArg => ({url: `/business`, method: 'PATCH', body: queryArg.body}),
    }),
    requestDeletion: build.mutation<RequestDeletionApiResponse, RequestDeletionApiArg>({
      query: () => ({url: `/business/deletion`, method: 'POST'}),
    }),
    withdrawDeletion: build.mutation<WithdrawDeletionApiResponse, WithdrawDeletionApiArg>({
      query: () => ({url: `/business/deletion`, method: 'DELETE'}),
    }),
    listTimeZones: build.query<ListTimeZonesApiResponse, ListTimeZonesApiArg>({
      query: () => ({url: `/time-zones`}),
    }),
    sendInvite: build.mutation<SendInviteApiResponse, SendInviteApiArg>({
      query: queryArg => ({url: `/invites`, method: 'POST', body: queryArg.body}),
    }),
    revokeInvite: build.mutation<RevokeInviteApiResponse, RevokeInviteApiArg>({
      query: queryArg => ({
        url: `/invites/${encodeURIComponent(String(queryArg.id))}`,
        method: 'DELETE',
      }),
    }),
    listExpiredInvites: build.query<ListExpiredInvitesApiResponse, ListExpiredInvitesApiArg>({
      query: () => ({url: `/invites/expired`}),
    }),
    previewInvite: build.query<PreviewInviteApiResponse, PreviewInviteApiArg>({
      query: queryArg => ({
        url: `/invites/preview`,
        params: {
          token: queryArg.token,
        },
      }),
    }),
    acceptInvite: build.mutation<AcceptInviteApiResponse, AcceptInviteApiArg>({
      query: queryArg => ({url: `/invites/accept`, method: 'POST', body: queryArg.body}),
    }),
    changeMemberRole: build.mutation<ChangeMemberRoleApiResponse, ChangeMemberRoleApiArg>({
      query: queryArg => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}`,
        method: 'PATCH',
        body: queryArg.body,
      }),
    }),
    removeMember: build.mutation<RemoveMemberApiResponse, RemoveMemberApiArg>({
      query: queryArg => ({
        url: `/members/${encodeURIComponent(String(queryArg.id))}/remove`,
        method: 'POST',
        body: queryArg.body,
      }),
    }),
    leaveBusiness: build.mutation<LeaveBusinessApiResponse, LeaveBusinessApiArg>({
      query: () => ({url: `/business/leave`, method: 'POST'}),
    }),
  }),
  overrideExisting: false,
});
export {injectedRtkApi as generatedApi};
export type PushChangesApiResponse = /** status 200 OK */ {
  results: ChangeResult[];
};
export type PushChangesApiArg = {
  body: {
    sent_at: string;
    changes: Change[];
  };
};
export type ListAppliedChangesApiResponse = /** status 200 OK */ {
  changes: {
    id: string;
    sync_version: number;
  }[];
};
export type ListAppliedChangesApiArg = {
  /** Up to 100 change ids, separated by commas */
  ids: string;
};
export type TransitionOrderApiResponse = /** status 200 OK */ OrderResult;
export type TransitionOrderApiArg = {
  id: string;
  body: {
    change_id?: string;
    created_at?: string;
    sent_at?: string;
    depends_on_change_id?: string | null;
    version: number;
    to_status: OrderStatus;
    reason?: string | null;
    allow_insufficient_stock?: boolean;
    packing_override?: 'in_parcel' | 'missing';
    tracking_number?: string | null;
  };
};
export type AssignOrderApiResponse = /** status 200 OK */ OrderResult;
export type AssignOrderApiArg = {
  id: string;
  body: {
    change_id?: string;
    created_at?: string;
    sent_at?: string;
    depends_on_change_id?: string | null;
    version: number;
    driver_member_id: string;
  };
};
export type ApplyAuditApiResponse = /** status 200 OK */ {
  audit?: Audit;
  sync_version: number;
};
export type ApplyAuditApiArg = {
  id: string;
  body: {
    change_id?: string;
    created_at?: string;
    sent_at?: string;
    depends_on_change_id?: string | null;
  };
};
export type AssignOrdersApiResponse = /** status 200 OK */ {
  results: OrderAssignment[];
};
export type AssignOrdersApiArg = {
  body: {
    driver_member_id: string;
    orders: {
      order_id: string;
      version: number;
      depends_on_change_id?: string | null;
    }[];
  };
};
export type PullChangesApiResponse = /** status 200 OK */ SyncPage;
export type PullChangesApiArg = {
  /** A missing, foreign or future cursor starts a full sync */
  since?: string;
};
export type ListOrdersApiResponse = /** status 200 OK */ {
  orders: Order[];
  next_cursor: string | null;
};
export type ListOrdersApiArg = {
  /** next_cursor of the previous page */
  cursor?: string;
  limit?: number;
  /** An order number or reference, or part of a customer name or phone */
  search?: string;
  status?: OrderStatus;
  channel?: OrderChannel;
  /** The first instant, or the first day in the business's time zone */
  createdFrom?: string;
  /** The first excluded instant, or the last day in the business's time zone */
  createdTo?: string;
  unpaid?: boolean;
  sold?: boolean;
  wasPacked?: boolean;
  driverMemberId?: string;
  productId?: string;
  customerKey?: string;
  /** What happened to the order. The activity_* parameters narrow it */
  activity?: 'delivery' | 'failure' | 'payment' | 'received_payment' | 'refund';
  activityFrom?: string;
  /** The first excluded instant */
  activityTo?: string;
  /** `none` stands for a sales channel */
  activityMemberId?: string | 'none';
  activityMethod?: PaymentMethod;
};
export type GetOrderApiResponse = /** status 200 OK */ {
  order: Order;
};
export type GetOrderApiArg = {
  id: string;
};
export type ListStockMovementsApiResponse = /** status 200 OK */ {
  movements: StockMovement[];
  next_cursor: string | null;
};
export type ListStockMovementsApiArg = {
  id: string;
  /** next_cursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type UploadPhotoApiResponse = unknown;
export type UploadPhotoApiArg = {
  id: string;
  photoContent: PhotoContent;
};
export type GetPhotoApiResponse = /** status 200 OK */ PhotoContent;
export type GetPhotoApiArg = {
  id: string;
  size?: 'thumbnail' | 'full';
};
export type ListAuditsApiResponse = /** status 200 OK */ {
  audits: AuditSummary[];
  next_cursor: string | null;
};
export type ListAuditsApiArg = {
  /** next_cursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type GetAuditApiResponse = /** status 200 OK */ {
  audit: Audit;
};
export type GetAuditApiArg = {
  id: string;
};
export type ListCashHandInsApiResponse = /** status 200 OK */ {
  hand_ins: CashHandIn[];
  next_cursor: string | null;
};
export type ListCashHandInsApiArg = {
  /** next_cursor of the previous page */
  cursor?: string;
  limit?: number;
};
export type CreateTrackingLinkApiResponse = /** status 200 OK */ {
  url: string;
};
export type CreateTrackingLinkApiArg = {
  id: string;
};
export type GetTrackingPageApiResponse = /** status 200 OK */ string;
export type GetTrackingPageApiArg = {
  token?: string;
};
export type ListCustomersApiResponse = /** status 200 OK */ {
  customers: Customer[];
  next_cursor: string | null;
};
export type ListCustomersApiArg = {
  /** next_cursor of the previous page */
  cursor?: string;
  limit?: number;
  /** Part of a name or phone number */
  search?: string;
  /** Descending. `owed` omits the customers who owe nothing */
  sort?: 'recent' | 'spent' | 'owed';
};
export type GetCustomerApiResponse = /** status 200 OK */ Customer;
export type GetCustomerApiArg = {
  customerKey: string;
};
export type GetSalesReportApiResponse = /** status 200 OK */ SalesReport;
export type GetSalesReportApiArg = {
  /** A day in the business's time zone */
  firstDay: string;
  /** The last included day */
  lastDay: string;
};
export type GetProductReportApiResponse = /** status 200 OK */ ProductReport;
export type GetProductReportApiArg = {
  /** A day in the business's time zone */
  firstDay: string;
  /** The last included day */
  lastDay: string;
};
export type GetFulfilmentReportApiResponse = /** status 200 OK */ FulfilmentReport;
export type GetFulfilmentReportApiArg = {
  /** A day in the business's time zone */
  firstDay: string;
  /** The last included day */
  lastDay: string;
};
export type GetDriverReportApiResponse = /** status 200 OK */ DriverReport;
export type GetDriverReportApiArg = {
  /** A day in the business's time zone */
  firstDay: string;
  /** The last included day */
  lastDay: string;
};
export type GetDayCloseApiResponse = /** status 200 OK */ DayClose;
export type GetDayCloseApiArg = {
  day: string;
};
export type GetReorderListApiResponse = /** status 200 OK */ ReorderList;
export type GetReorderListApiArg = {
  /** How many days the stock should last */
  coverDays: number;
};
export type ImportProductsApiResponse =
  /** status 200 OK */ ImportPreview | /** status 202 Accepted */ ImportJob;
export type ImportProductsApiArg = {
  body: {
    dry_run?: 'true' | 'false';
    decimal_separator?: 'point' | 'comma';
    /** JSON object of field to column header, or to null to leave the field out. Fields: name, sku, price, sale_price, sale_starts_at, sale_ends_at, stock, barcode, category, low_stock_threshold, shelf_location, is_stock_tracked, inventory_tracker, available, is_archived, alternate_barcodes, handle, option_1, option_2, option_3, row_type, parent_sku */
    column_mapping?: string;
    update_stock?: 'true' | 'false';
    file: Blob;
  };
};
export type ImportOrdersApiResponse =
  /** status 200 OK */ ImportPreview | /** status 202 Accepted */ ImportJob;
export type ImportOrdersApiArg = {
  body: {
    dry_run?: 'true' | 'false';
    decimal_separator?: 'point' | 'comma';
    /** JSON object of field to column header, or to null to leave the field out. Fields: order_number, product_name, sku, qty, unit_price, created_at, customer_name, last_name, billing_name, phone, billing_phone, address, address_2, city, region, postcode, country, note, variation, due_date, channel, shipping_method, delivery_fee, discount, tax, grand_total, currency, payment_status, payment_method, paid_at, status, shipped_at, cancelled_at, packrun_order_id */
    column_mapping?: string;
    date_order?: 'day_first' | 'month_first';
    channel?: 'in_store' | 'phone' | 'web' | 'marketplace' | 'other';
    create_products?: 'true' | 'false';
    file: Blob;
  };
};
export type GetImportApiResponse = /** status 200 OK */ ImportJob;
export type GetImportApiArg = {
  id: string;
};
export type ListChannelConnectionsApiResponse = /** status 200 OK */ {
  connections: ChannelConnection[];
};
export type ListChannelConnectionsApiArg = void;
export type CreateChannelConnectionApiResponse = /** status 201 Created */ ChannelCredentials;
export type CreateChannelConnectionApiArg = {
  body: {
    kind: ChannelConnectionKind;
    name: string;
  };
};
export type ReplaceChannelSecretApiResponse = /** status 200 OK */ ChannelCredentials;
export type ReplaceChannelSecretApiArg = {
  id: string;
};
export type RevokeChannelConnectionApiResponse = unknown;
export type RevokeChannelConnectionApiArg = {
  id: string;
};
export type SendChannelOrderApiResponse = /** status 200 OK */ {
  outcome: 'created' | 'updated' | 'unchanged' | 'waiting' | 'skipped';
  detail: string;
  warnings: string[];
  order_id: string | null;
};
export type SendChannelOrderApiArg = {
  channelOrder: ChannelOrder;
};
export type ReceiveWooCommerceWebhookApiResponse = unknown;
export type ReceiveWooCommerceWebhookApiArg = {
  id: string;
  body: Blob;
};
export type GetIntakeStatusApiResponse = /** status 200 OK */ IntakeStatus;
export type GetIntakeStatusApiArg = void;
export type DismissRejectedOrderApiResponse = unknown;
export type DismissRejectedOrderApiArg = {
  id: string;
};
export type GetOrdersToMatchApiResponse = /** status 200 OK */ OrdersToMatch;
export type GetOrdersToMatchApiArg = void;
export type MatchProductApiResponse = /** status 200 OK */ OrdersToMatch;
export type MatchProductApiArg = {
  body: {
    match_key: string;
    product_id: string;
  };
};
export type CreateUnmatchedProductsApiResponse = /** status 200 OK */ OrdersToMatch;
export type CreateUnmatchedProductsApiArg = {
  body: {
    match_key?: string;
  };
};
export type DiscardWaitingOrderApiResponse = /** status 200 OK */ OrdersToMatch;
export type DiscardWaitingOrderApiArg = {
  id: string;
};
export type ListExportsApiResponse = /** status 200 OK */ {
  exports: ExportSummary[];
};
export type ListExportsApiArg = {
  /** The first business day of the orders and movements */
  from?: string;
};
export type DownloadExportApiResponse = /** status 200 OK */ string;
export type DownloadExportApiArg = {
  kind: ExportKind;
  /** The first business day of the orders and movements */
  from?: string;
  part?: number;
};
export type GetHealthApiResponse = /** status 200 OK */ {
  status: 'ok';
  service: 'packrun';
};
export type GetHealthApiArg = void;
export type SignUpApiResponse = /** status 200 OK */ Tokens;
export type SignUpApiArg = {
  body: {
    email: string;
    password: string;
    name: string;
    /** Random id of the app installation. A magic link used on the device that signed up keeps the password. */
    device_id?: string;
  };
};
export type LogInApiResponse = /** status 200 OK */ Tokens;
export type LogInApiArg = {
  body: {
    email: string;
    password: string;
  };
};
export type RefreshTokensApiResponse = /** status 200 OK */ Tokens;
export type RefreshTokensApiArg = {
  body: {
    refresh_token: string;
  };
};
export type LogOutApiResponse = unknown;
export type LogOutApiArg = {
  body: {
    refresh_token: string;
  };
};
export type SendMagicLinkApiResponse = unknown;
export type SendMagicLinkApiArg = {
  body: {
    email: string;
  };
};
export type VerifyMagicLinkApiResponse = /** status 200 OK */ Tokens;
export type VerifyMagicLinkApiArg = {
  body: MailCredential & {
    /** Random id of the app installation. A magic link used on the device that signed up keeps the password. */
    device_id?: string;
  };
};
export type SendPasswordResetApiResponse = unknown;
export type SendPasswordResetApiArg = {
  body: {
    email: string;
  };
};
export type ResetPasswordApiResponse = /** status 200 OK */ Tokens;
export type ResetPasswordApiArg = {
  body: MailCredential & {
    password: string;
  };
};
export type GetLinkPageApiResponse = /** status 200 OK */ string;
export type GetLinkPageApiArg = {
  purpose: 'magic' | 'reset' | 'confirm' | 'invite';
  token: string;
};
export type GetAccountApiResponse = /** status 200 OK */ Account;
export type GetAccountApiArg = void;
export type UpdateAccountApiResponse = unknown;
export type UpdateAccountApiArg = {
  body: {
    name: string;
  };
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  body: {
    /** Required if the user has a password. */
    current_password?: string;
    password: string;
  };
};
export type SendEmailConfirmationApiResponse = unknown;
export type SendEmailConfirmationApiArg = void;
export type ConfirmEmailApiResponse = unknown;
export type ConfirmEmailApiArg = {
  body:
    | {
        token: string;
      }
    | {
        code: string;
      };
};
export type LogOutEverywhereApiResponse = unknown;
export type LogOutEverywhereApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = {
  body: {
    /** Required if the user has a password. */
    current_password?: string;
  };
};
export type CreateBusinessApiResponse = /** status 200 OK */ Tokens;
export type CreateBusinessApiArg = {
  body: {
    name: string;
    currency: string;
    time_zone: string;
  };
};
export type UpdateBusinessApiResponse = /** status 200 OK */ {
  business: Business;
};
export type UpdateBusinessApiArg = {
  body: {
    name?: string;
    currency?: string;
    time_zone?: string;
    address?: string | null;
    phone?: string | null;
    tax_number?: string | null;
    receipt_footer?: string | null;
  };
};
export type RequestDeletionApiResponse = /** status 200 OK */ {
  business: Business;
};
export type RequestDeletionApiArg = void;
export type WithdrawDeletionApiResponse = /** status 200 OK */ {
  business: Business;
};
export type WithdrawDeletionApiArg = void;
export type ListTimeZonesApiResponse = /** status 200 OK */ {
  time_zones: string[];
};
export type ListTimeZonesApiArg = void;
export type SendInviteApiResponse = /** status 200 OK */ {
  member: Member;
};
export type SendInviteApiArg = {
  body: {
    email: string;
    role: Role;
  };
};
export type RevokeInviteApiResponse = /** status 200 OK */ {
  member: Member;
};
export type RevokeInviteApiArg = {
  id: string;
};
export type ListExpiredInvitesApiResponse = /** status 200 OK */ {
  member_ids: string[];
};
export type ListExpiredInvitesApiArg = void;
export type PreviewInviteApiResponse = /** status 200 OK */ InviteSummary;
export type PreviewInviteApiArg = {
  token: string;
};
export type AcceptInviteApiResponse = /** status 200 OK */ Tokens;
export type AcceptInviteApiArg = {
  body:
    | {
        token: string;
      }
    | {
        code: string;
      };
};
export type ChangeMemberRoleApiResponse = /** status 200 OK */ {
  member: Member;
};
export type ChangeMemberRoleApiArg = {
  id: string;
  body: {
    /** Required for a driver with open orders. Null returns them to the dispatch board. */
    replacement_driver_id?: string | null;
    role: Role;
  };
};
export type RemoveMemberApiResponse = /** status 200 OK */ {
  member: Member;
};
export type RemoveMemberApiArg = {
  id: string;
  body: {
    /** Required for a driver with open orders. Null returns them to the dispatch board. */
    replacement_driver_id?: string | null;
  };
};
export type LeaveBusinessApiResponse = /** status 200 OK */ Tokens;
export type LeaveBusinessApiArg = void;
export type ErrorCode =
  | 'validation_failed'
  | 'wrong_password'
  | 'invalid_code'
  | 'unauthenticated'
  | 'invalid_credentials'
  | 'forbidden'
  | 'wrong_recipient'
  | 'membership_required'
  | 'membership_ended'
  | 'business_deleted'
  | 'business_creation_disabled'
  | 'not_found'
  | 'already_exists'
  | 'version_conflict'
  | 'invalid_transition'
  | 'insufficient_stock'
  | 'product_unavailable'
  | 'packing_incomplete'
  | 'quantity_exceeded'
  | 'amount_exceeded'
  | 'address_required'
  | 'duplicate_sku'
  | 'duplicate_barcode'
  | 'audit_closed'
  | 'dependency_failed'
  | 'email_taken'
  | 'already_member'
  | 'last_admin'
  | 'driver_has_open_orders'
  | 'currency_locked'
  | 'payload_too_large'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable';
export type ApiError = {
  code: ErrorCode;
  message: string;
  details?: {
    [key: string]: unknown;
  };
};
export type ChangeResult = {
  id: string;
  status: 'applied' | 'rejected' | 'deferred';
  sync_version?: number;
  error?: ApiError;
};
export type ErrorResponse = {
  error: ApiError;
};
export type LineInput = {
  id: string;
  product_id: string;
  qty: number;
  unit_price_cents: number;
};
export type OrderChannel = 'in_store' | 'phone' | 'web' | 'marketplace' | 'other';
export type FulfilmentMethod = 'delivery' | 'collection' | 'carrier';
export type OrderStatus =
  | 'new'
  | 'confirmed'
  | 'packing'
  | 'packed'
  | 'assigned'
  | 'out_for_delivery'
  | 'delivered'
  | 'failed'
  | 'cancelled';
export type PaymentMethod = 'cash' | 'card' | 'transfer' | 'online';
export type ChangePayload =
  | {
      type: 'product.create';
      product_id: string;
      stock?: number;
      name: string;
      sku: string;
      price_cents: number;
      barcode?: string | null;
      alternate_barcodes?: string[];
      low_stock_threshold?: number;
      available?: boolean;
      photo_url?: string | null;
      category?: string | null;
      shelf_location?: string | null;
      is_stock_tracked?: boolean;
      is_archived?: boolean;
    }
  | {
      type: 'product.update';
      previous_barcodes?: string[];
      product_id: string;
      name?: string;
      sku?: string;
      price_cents?: number;
      barcode?: string | null;
      alternate_barcodes?: string[];
      low_stock_threshold?: number;
      available?: boolean;
      photo_url?: string | null;
      category?: string | null;
      shelf_location?: string | null;
      is_stock_tracked?: boolean;
      is_archived?: boolean;
    }
  | {
      type: 'product.link_barcode';
      product_id: string;
      barcode: string;
    }
  | {
      type: 'stock.adjust';
      product_id: string;
      delta: number;
      reason: 'received' | 'damaged' | 'correction';
      note?: string | null;
    }
  | {
      type: 'order.create';
      order_id: string;
      external_number?: string | null;
      lines: LineInput[];
      channel: OrderChannel;
      customer_name: string;
      customer_phone?: string | null;
      address?: string | null;
      note?: string | null;
      fulfilment_method?: FulfilmentMethod;
      due_date?: string | null;
      delivery_fee_cents?: number;
      discount_cents?: number;
      tax_cents?: number;
    }
  | {
      type: 'order.update';
      order_id: string;
      version: number;
      changed_lines?: LineInput[];
      removed_line_ids?: string[];
      allow_insufficient_stock?: boolean;
      channel?: OrderChannel;
      customer_name?: string;
      customer_phone?: string | null;
      address?: string | null;
      note?: string | null;
      fulfilment_method?: FulfilmentMethod;
      due_date?: string | null;
      delivery_fee_cents?: number;
      discount_cents?: number;
      tax_cents?: number;
    }
  | {
      type: 'order.transition';
      order_id: string;
      version: number;
      to_status: OrderStatus;
      reason?: string | null;
      allow_insufficient_stock?: boolean;
      packing_override?: 'in_parcel' | 'missing';
      tracking_number?: string | null;
    }
  | {
      type: 'order.return';
      order_id: string;
      version: number;
      lines: {
        line_id: string;
        restock_qty: number;
        write_off_qty: number;
      }[];
      reason?: string | null;
    }
  | {
      type: 'order.pack';
      order_id: string;
      line_id: string;
      delta: number;
    }
  | {
      type: 'order.unpack';
      order_id: string;
    }
  | {
      type: 'order.proof';
      order_id: string;
      recipient_name?: string | null;
      photo_url?: string | null;
      signature_path?: string | null;
      refused_lines?: {
        line_id: string;
        qty: number;
      }[];
    }
  | {
      type: 'order.dismiss_alert';
      order_id: string;
    }
  | {
      type: 'payment.record';
      order_id: string;
      payment_id: string;
      amount_cents: number;
      method: PaymentMethod;
      holder_member_id?: string;
    }
  | {
      type: 'cash.hand_in';
      driver_member_id: string;
      expected_cents: number;
      received_cents: number;
      note?: string | null;
    }
  | {
      type: 'audit.start';
      audit_id: string;
    }
  | {
      type: 'audit.apply';
      audit_id: string;
    }
  | {
      type: 'audit.discard';
      audit_id: string;
    }
  | {
      type: 'audit.count';
      audit_id: string;
      product_id: string;
      delta: number;
    }
  | {
      type: 'audit.count_zero';
      audit_id: string;
      product_ids: string[];
    }
  | {
      type: 'audit.reset_count';
      audit_id: string;
      product_id: string;
    };
export type Change = {
  id: string;
  table: string;
  payload?: ChangePayload;
  created_at: string;
  depends_on_change_id?: string | null;
};
export type OrderLine = {
  id: string;
  product_id: string;
  name: string;
  sku: string;
  qty: number;
  unit_price_cents: number;
  packed_qty: number;
  returned_qty: number;
};
export type StatusEvent = {
  id: string;
  order_version: number;
  from_status: OrderStatus;
  to_status: OrderStatus;
  member_id: string | null;
  driver_member_id: string | null;
  reason: string | null;
  at: string;
};
export type Payment = {
  id: string;
  amount_cents: number;
  method: PaymentMethod;
  member_id: string | null;
  holder_member_id: string | null;
  at: string;
};
export type DeliveryProof = {
  recipient_name: string | null;
  photo_url: string | null;
  signature_path: string | null;
  member_id: string | null;
  at: string;
};
export type Order = {
  id: string;
  business_id: string;
  /** Null only on a phone, before the order syncs */
  number: number | null;
  external_number: string | null;
  channel: OrderChannel;
  customer_name: string;
  customer_phone: string | null;
  address: string | null;
  note: string | null;
  status: OrderStatus;
  fulfilment_method: FulfilmentMethod;
  due_date: string | null;
  tracking_number: string | null;
  total_cents: number;
  delivery_fee_cents: number;
  discount_cents: number;
  tax_cents: number;
  grand_total_cents: number;
  returned_cents: number;
  paid_cents: number;
  amount_due_cents: number;
  sales_cents: number;
  driver_member_id: string | null;
  needs_unpacking: boolean;
  alert: string | null;
  created_by: string | null;
  created_at: string;
  updated_at: string;
  closed_at: string | null;
  version: number;
  sync_version: number;
  lines: OrderLine[];
  events: StatusEvent[];
  payments: Payment[];
  proofs: DeliveryProof[];
};
export type OrderResult = {
  order?: Order;
  sync_version: number;
};
export type OrderConflict = {
  error: ApiError;
  order?: Order;
};
export type AuditCount = {
  product_id: string;
  counted: number;
  expected: number;
  first_counted_at: string;
  needs_recount: boolean;
};
export type Audit = {
  id: string;
  business_id: string;
  status: 'open' | 'applied' | 'discarded';
  started_by: string | null;
  started_at: string;
  closed_at: string | null;
  sync_version: number;
  counts: AuditCount[];
  resets: {
    product_id: string;
    member_id: string | null;
    at: string;
  }[];
};
export type OrderAssignment = {
  order_id: string;
  order?: Order;
  error?: ApiError;
};
export type Business = {
  id: string;
  name: string;
  currency: string;
  time_zone: string;
  utc_offsets: {
    starts_at: string;
    offset_minutes: number;
  }[];
  address: string | null;
  phone: string | null;
  tax_number: string | null;
  receipt_footer: string | null;
  created_at: string;
  deletion_requested_at: string | null;
  sync_version: number;
};
export type Role = 'admin' | 'manager' | 'sales' | 'warehouse' | 'driver';
export type Member = {
  id: string;
  business_id: string;
  user_id: string | null;
  email: string;
  name: string;
  role: Role;
  status: 'invited' | 'active' | 'removed';
  cash_in_hand_cents: number;
  sync_version: number;
};
export type Product = {
  id: string;
  business_id: string;
  name: string;
  sku: string;
  barcode: string | null;
  alternate_barcodes: string[];
  price_cents: number;
  stock: number;
  low_stock_threshold: number;
  available: boolean;
  photo_url: string | null;
  category: string | null;
  shelf_location: string | null;
  is_stock_tracked: boolean;
  is_archived: boolean;
  last_counted_at: string | null;
  updated_at: string;
  sync_version: number;
};
export type SyncPage = {
  cursor: string;
  has_more: boolean;
  /** True on the first page of a full sync, which replaces the cache */
  is_full_sync: boolean;
  business: Business;
  members: Member[];
  products: Product[];
  orders: Order[];
  audits: Audit[];
  /** For a driver: every order that the phone may keep */
  assigned_order_ids?: string[];
};
export type StockMovement = {
  id: string;
  product_id: string;
  /** Rises in the order in which the server recorded movements */
  position: number;
  delta: number;
  /** The product's stock after this movement */
  balance: number;
  reason: 'sale' | 'cancel_return' | 'received' | 'damaged' | 'correction' | 'audit';
  note: string | null;
  order_id: string | null;
  order_number: number | null;
  member_id: string | null;
  at: string;
};
export type PhotoContent = {
  base64: string;
};
export type AuditSummary = {
  id: string;
  status: 'open' | 'applied' | 'discarded';
  started_by: string | null;
  started_at: string;
  closed_at: string | null;
  product_count: number;
  difference_count: number;
};
export type CashHandIn = {
  id: string;
  driver_member_id: string;
  expected_cents: number;
  received_cents: number;
  note: string | null;
  /** The member who received the cash */
  member_id: string | null;
  at: string;
};
export type Customer = {
  customer_key: string;
  name: string;
  phone: string | null;
  address: string | null;
  order_count: number;
  spent_cents: number;
  owed_cents: number;
  last_order_at: string;
};
export type ReportPeriod = {
  first_day: string;
  last_day: string;
  starts_at: string;
  ends_at: string;
};
export type SalesFigures = {
  sales_cents: number;
  order_count: number;
  new_order_count: number;
};
export type IntervalSales = {
  starts_at: string;
  ends_at: string;
  sales_cents: number;
  order_count: number;
  new_order_count: number;
};
export type PeriodSales = {
  period: ReportPeriod;
  totals: SalesFigures;
  intervals: IntervalSales[];
};
export type SalesReport = {
  interval_unit: 'hour' | 'day' | 'week';
  current: PeriodSales;
  previous: PeriodSales;
  channels: {
    channel: OrderChannel;
    current: SalesFigures;
    previous: SalesFigures;
  }[];
};
export type ProductReport = {
  products: {
    product_id: string;
    name: string;
    current: {
      sold_qty: number;
      sales_cents: number;
    };
    previous: {
      sold_qty: number;
      sales_cents: number;
    };
  }[];
};
export type FulfilmentDuration = {
  order_count: number;
  median_seconds: number | null;
};
export type FulfilmentReport = {
  current: {
    packed: FulfilmentDuration;
    delivered: FulfilmentDuration;
  };
  previous: {
    packed: FulfilmentDuration;
    delivered: FulfilmentDuration;
  };
};
export type DriverReport = {
  drivers: {
    member_id: string;
    name: string;
    current: {
      delivery_count: number;
      failure_count: number;
    };
    previous: {
      delivery_count: number;
      failure_count: number;
    };
  }[];
};
export type Takings = {
  payment_count: number;
  taken_cents: number;
  refund_count: number;
  refunded_cents: number;
  net_cents: number;
};
export type DayClose = {
  period: ReportPeriod;
  takings: Takings;
  methods: {
    method: PaymentMethod;
    takings: Takings;
  }[];
  members: {
    /** Null for a sales channel */
    member_id: string | null;
    name: string | null;
    takings: Takings;
  }[];
  cash: {
    direct_cents: number;
    handed_in_cents: number;
    hand_in_difference_cents: number;
    till_cents: number;
  };
  drivers: {
    member_id: string;
    name: string;
    cash_in_hand_cents: number;
  }[];
  unpaid: {
    same_day: {
      order_count: number;
      amount_due_cents: number;
    };
    earlier: {
      order_count: number;
      amount_due_cents: number;
    };
  };
};
export type ReorderItem = {
  product_id: string;
  name: string;
  sku: string;
  stock: number;
  daily_qty: number;
  /** Null without recent sales */
  days_left: number | null;
  reorder_qty: number;
};
export type ReorderList = {
  items: ReorderItem[];
  total_count: number;
};
export type ImportField =
  | 'name'
  | 'sku'
  | 'price'
  | 'sale_price'
  | 'sale_starts_at'
  | 'sale_ends_at'
  | 'stock'
  | 'barcode'
  | 'category'
  | 'low_stock_threshold'
  | 'shelf_location'
  | 'is_stock_tracked'
  | 'inventory_tracker'
  | 'available'
  | 'is_archived'
  | 'alternate_barcodes'
  | 'handle'
  | 'option_1'
  | 'option_2'
  | 'option_3'
  | 'row_type'
  | 'parent_sku'
  | 'order_number'
  | 'product_name'
  | 'qty'
  | 'unit_price'
  | 'created_at'
  | 'customer_name'
  | 'last_name'
  | 'billing_name'
  | 'phone'
  | 'billing_phone'
  | 'address'
  | 'address_2'
  | 'city'
  | 'region'
  | 'postcode'
  | 'country'
  | 'note'
  | 'variation'
  | 'due_date'
  | 'channel'
  | 'shipping_method'
  | 'delivery_fee'
  | 'discount'
  | 'tax'
  | 'grand_total'
  | 'currency'
  | 'payment_status'
  | 'payment_method'
  | 'paid_at'
  | 'status'
  | 'shipped_at'
  | 'cancelled_at'
  | 'packrun_order_id';
export type ImportOutcome = 'created' | 'updated' | 'unchanged' | 'waiting' | 'skipped';
export type ImportRow = {
  row_number: number;
  label: string;
  outcome: ImportOutcome;
  detail: string;
  warnings: string[];
};
export type ImportReport = {
  counts: {
    created: number;
    updated: number;
    unchanged: number;
    waiting: number;
    skipped: number;
  };
  warning_count: number;
  rows: ImportRow[];
};
export type ImportPreview = {
  source: 'shopify' | 'woocommerce' | 'square' | 'loyverse' | 'etsy' | 'packrun' | 'sheet';
  channel: 'in_store' | 'phone' | 'web' | 'marketplace' | 'other';
  columns: {
    header: string;
    sample: string;
  }[];
  fields: {
    field: ImportField;
    header: string | null;
  }[];
  notices: string[];
  problem: {
    code: 'unreadable_file' | 'missing_column' | 'ambiguous_number' | 'ambiguous_date';
    message: string;
  } | null;
  report: ImportReport;
};
export type ImportJob = {
  id: string;
  status: 'running' | 'completed' | 'failed';
  total_count: number;
  processed_count: number;
  /** Null while running */
  report: ImportReport | null;
};
export type ChannelConnectionKind = 'api' | 'woocommerce';
export type ChannelDelivery = {
  id: string;
  outcome: 'created' | 'updated' | 'unchanged' | 'waiting' | 'skipped' | 'received' | 'failed';
  detail: string | null;
  external_number: string | null;
  order_id: string | null;
  received_at: string;
};
export type ChannelConnection = {
  id: string;
  kind: ChannelConnectionKind;
  name: string;
  /** Where the store sends its orders */
  url: string;
  /** Set by a wrongly signed webhook, and cleared by a correctly signed one */
  signature_failed_at: string | null;
  revoked_at: string | null;
  created_at: string;
  /** The latest ones, newest first */
  deliveries: ChannelDelivery[];
};
export type ChannelCredentials = {
  connection: ChannelConnection;
  /** The API key or webhook secret. It is not shown again */
  secret: string;
};
export type ChannelOrder = {
  /** Identifies the order within this connection */
  external_id: string;
  /** Defaults to external_id */
  external_number?: string | null;
  status?: 'draft' | 'awaiting_payment' | 'open' | 'fulfilled' | 'cancelled';
  created_at?: string | null;
  /** An older version than the last is ignored */
  modified_at?: string | null;
  currency?: string;
  channel?: 'in_store' | 'phone' | 'web' | 'marketplace' | 'other';
  customer_name: string;
  customer_phone?: string | null;
  address?: string | null;
  note?: string | null;
  fulfilment_method?: 'delivery' | 'collection' | 'carrier';
  due_date?: string | null;
  lines: {
    sku?: string | null;
    name?: string | null;
    qty: number;
    /** Defaults to the catalogue price */
    unit_price_cents?: number | null;
  }[];
  delivery_fee_cents?: number;
  discount_cents?: number;
  tax_cents?: number;
  /** What the store charges the customer */
  grand_total_cents?: number | null;
  payment_status?: 'unpaid' | 'paid' | 'refunded';
  payment_method?: 'cash' | 'card' | 'transfer' | 'online';
};
export type RejectedOrder = {
  id: string;
  connection_name: string;
  external_number: string;
  reason: string;
};
export type IntakeStatus = {
  /** The orders that wait for a product to be matched */
  waiting_count: number;
  rejected_orders: RejectedOrder[];
  /** The connections whose latest webhook had a wrong signature */
  failing_connections: {
    id: string;
    name: string;
  }[];
};
export type WaitingOrder = {
  id: string;
  external_number: string | null;
  customer_name: string;
  unmatched_count: number;
};
export type UnmatchedProduct = {
  match_key: string;
  sku: string | null;
  name: string;
  price_cents: number;
  order_count: number;
};
export type OrdersToMatch = {
  order_count: number;
  product_count: number;
  /** The oldest 500 */
  orders: WaitingOrder[];
  /** The 500 that most orders wait for */
  products: UnmatchedProduct[];
};
export type ExportKind = 'products' | 'orders' | 'stock-movements';
export type ExportSummary = {
  kind: ExportKind;
  record_count: number;
  part_count: number;
};
export type Tokens = {
  access_token: string;
  refresh_token: string;
};
export type MailCredential =
  | {
      token: string;
    }
  | {
      email: string;
      code: string;
    };
export type InviteSummary = {
  member_id: string;
  business_id: string;
  business_name: string;
  email: string;
  role: Role;
};
export type Account = {
  user: {
    id: string;
    email: string;
    name: string;
    has_password: boolean;
    needs_new_password: boolean;
    is_email_confirmed: boolean;
  };
  /** Why the last membership ended, unless the user left or has joined another business. */
  membership_end: {
    reason: 'membership_ended' | 'business_deleted';
    business_name: string | null;
  } | null;
  /** Empty until the address is confirmed. */
  invites: InviteSummary[];
};
export const {
  usePushChangesMutation,
  useListAppliedChangesQuery,
  useLazyListAppliedChangesQuery,
  useTransitionOrderMutation,
  useAssignOrderMutation,
  useApplyAuditMutation,
  useAssignOrdersMutation,
  usePullChangesQuery,
  useLazyPullChangesQuery,
  useListOrdersQuery,
  useLazyListOrdersQuery,
  useGetOrderQuery,
  useLazyGetOrderQuery,
  useListStockMovementsQuery,
  useLazyListStockMovementsQuery,
  useUploadPhotoMutation,
  useGetPhotoQuery,
  useLazyGetPhotoQuery,
  useListAuditsQuery,
  useLazyListAuditsQuery,
  useGetAuditQuery,
  useLazyGetAuditQuery,
  useListCashHandInsQuery,
  useLazyListCashHandInsQuery,
  useCreateTrackingLinkMutation,
  useGetTrackingPageQuery,
  useLazyGetTrackingPageQuery,
  useListCustomersQuery,
  useLazyListCustomersQuery,
  useGetCustomerQuery,
  useLazyGetCustomerQuery,
  useGetSalesReportQuery,
  useLazyGetSalesReportQuery,
  useGetProductReportQuery,
  useLazyGetProductReportQuery,
  useGetFulfilmentReportQuery,
  useLazyGetFulfilmentReportQuery,
  useGetDriverReportQuery,
  useLazyGetDriverReportQuery,
  useGetDayCloseQuery,
  useLazyGetDayCloseQuery,
  useGetReorderListQuery,
  useLazyGetReorderListQuery,
  useImportProductsMutation,
  useImportOrdersMutation,
  useGetImportQuery,
  useLazyGetImportQuery,
  useListChannelConnectionsQuery,
  useLazyListChannelConnectionsQuery,
  useCreateChannelConnectionMutation,
  useReplaceChannelSecretMutation,
  useRevokeChannelConnectionMutation,
  useSendChannelOrderMutation,
  useReceiveWooCommerceWebhookMutation,
  useGetIntakeStatusQuery,
  useLazyGetIntakeStatusQuery,
  useDismissRejectedOrderMutation,
  useGetOrdersToMatchQuery,
  useLazyGetOrdersToMatchQuery,
  useMatchProductMutation,
  useCreateUnmatchedProductsMutation,
  useDiscardWaitingOrderMutation,
  useListExportsQuery,
  useLazyListExportsQuery,
  useDownloadExportQuery,
  useLazyDownloadExportQuery,
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useSignUpMutation,
  useLogInMutation,
  useRefreshTokensMutation,
  useLogOutMutation,
  useSendMagicLinkMutation,
  useVerifyMagicLinkMutation,
  useSendPasswordResetMutation,
  useResetPasswordMutation,
  useGetLinkPageQuery,
  useLazyGetLinkPageQuery,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useUpdateAccountMutation,
  useChangePasswordMutation,
  useSendEmailConfirmationMutation,
  useConfirmEmailMutation,
  useLogOutEverywhereMutation,
  useDeleteAccountMutation,
  useCreateBusinessMutation,
  useUpdateBusinessMutation,
  useRequestDeletionMutation,
  useWithdrawDeletionMutation,
  useListTimeZonesQuery,
  useLazyListTimeZonesQuery,
  useSendInviteMutation,
  useRevokeInviteMutation,
  useListExpiredInvitesQuery,
  useLazyListExpiredInvitesQuery,
  usePreviewInviteQuery,
  useLazyPreviewInviteQuery,
  useAcceptInviteMutation,
  useChangeMemberRoleMutation,
  useRemoveMemberMutation,
  useLeaveBusinessMutation,
} = injectedRtkApi;
