import { CertificateControl, HttpBodyControl } from './NetworkControls';
import type { ParamControls } from './param-control';

export const networkControls: ParamControls = {
  httpBody: HttpBodyControl,
  certificateFingerprint: CertificateControl,
};
