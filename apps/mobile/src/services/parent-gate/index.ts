export { isChildRoute } from './child-routes';
export { ParentGateProvider, useRequestApproval, useVerifyParent } from './parent-gate-context';
export { childModeSetting, parentGateSetting, useIsChildMode } from './parent-gate-settings';
