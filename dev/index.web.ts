import { registerApp } from '../src/bootstrap/registerApp';
import { mountDevPanel, showPanelLayout } from './panel/panelLayout';
import { DEV_SERVER_PORT } from './ports';
import { applyFontScale } from './preview/applyFontScale';
import { createPreviewPhone } from './preview/createPreviewPhone';

function startPhone(): void {
  const parameters = new URLSearchParams(location.search);
  const deviceName = parameters.get('device')?.toLowerCase() || 'a';
  const apiPort = parameters.get('apiPort') ?? DEV_SERVER_PORT;
  const phone = createPreviewPhone(deviceName, `http://${location.hostname}:${apiPort}`);
  window.previewPhone = phone;

  const { fontScale } = phone.store.getState();
  if (fontScale !== 1) {
    applyFontScale(fontScale);
  }
  document.querySelector('.status-bar')?.setAttribute('data-label', `Phone ${deviceName.toUpperCase()}`);
  mountDevPanel(phone);
  registerApp(phone.dependencies).catch((error: unknown) => phone.dependencies.logError('start', error));
}

// A wide window shows the dev panel and a frame. The frame loads this page again, at phone width.
const wideWindowQuery = matchMedia('(min-width: 840px)');
wideWindowQuery.addEventListener('change', () => location.reload());
if (wideWindowQuery.matches) {
  showPanelLayout();
} else {
  startPhone();
}
