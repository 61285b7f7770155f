import { LanDeviceControl } from '../../server/LanDeviceControl';
import { CertificateControl, HttpBodyControl } from './NetworkControls';
import type { ParamControls } from './param-control';

export const networkControls: ParamControls = {
  lanDevice: LanDeviceControl,
  httpBody: HttpBodyControl,
  certificateFingerprint: CertificateControl,
};
