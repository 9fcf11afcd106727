export const OPERATIONS = {
  token: { path: '/v1.0/access-token/b2b', serviceCode: '73' },
  generate: { path: '/v1.0/qr/qr-mpm-generate', serviceCode: '47' },
  query: { path: '/v1.0/qr/qr-mpm-query', serviceCode: '51' },
  cancel: { path: '/v1.0/qr/qr-mpm-cancel', serviceCode: '77' },
  refund: { path: '/v1.0/qr/qr-mpm-refund', serviceCode: '78' },
};
export type Operation = keyof typeof OPERATIONS;

export const STATUS_CODES = {
  paid: '00',
  pending: '03',
  refunded: '04',
  cancelled: '05',
  failed: '06',
  notFound: '07',
};

export interface Reply {
  httpStatus: number;
  caseCode: string;
  message: string;
  fields?: object;
}

export const REPLIES = {
  success: { httpStatus: 200, caseCode: '00', message: 'Successful' },
  inProgress: { httpStatus: 202, caseCode: '00', message: 'Request In Progress' },
  invalidField: { httpStatus: 400, caseCode: '02', message: 'Invalid Mandatory Field' },
  invalidSignature: { httpStatus: 401, caseCode: '00', message: 'Unauthorized. Signature' },
  invalidToken: { httpStatus: 401, caseCode: '01', message: 'Invalid Token (B2B)' },
  notPermitted: { httpStatus: 403, caseCode: '15', message: 'Transaction Not Permitted' },
  invalidStatus: { httpStatus: 404, caseCode: '00', message: 'Invalid Transaction Status' },
  duplicate: { httpStatus: 409, caseCode: '01', message: 'Duplicate Reference' },
  serverError: { httpStatus: 500, caseCode: '01', message: 'Internal Server Error' },
} satisfies Record<string, Reply>;
