export { ParentGateScreen as default } from '../../features/settings/parent-gate/parent-gate-screen';
