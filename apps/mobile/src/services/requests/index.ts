export { ReportButton } from './report-button';
export { RequestErrorLine, RequestErrorNotice } from './request-error-notice';
export {
  classifyError,
  useAiRequest,
  useRequest,
  type Request,
  type RequestErrorCode,
} from './use-request';
