export { ChildRouteGuard, ChildTabGuard } from './child-route-guard';
export { ParentGateRow } from './parent-gate-row';
