import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { DEV_LOGIN } from '../credentials';
import type { PreviewPhone } from '../preview/createPreviewPhone';
import { AlertControls } from './AlertControls';
import { PanelSection } from './controls';
import { PhoneControls } from './PhoneControls';

const DEVICE_NAMES = ['a', 'b', 'c'];

function getDeviceUrl(deviceName: string): string {
  const url = new URL(location.href);
  url.searchParams.set('device', deviceName);
  return url.href;
}

export function DevPanel({ phone }: { phone: PreviewPhone }): ReactElement {
  const notifications = useStore(phone.store, (state) => state.notifications);
  return (
    <>
      <header>
        <h1>Phone {phone.deviceName.toUpperCase()}</h1>
        <nav className="actions" title="Bluetooth range: A–B and B–C">
          {DEVICE_NAMES.filter((name) => name !== phone.deviceName).map((name) => (
            <a key={name} href={getDeviceUrl(name)} target={`phone-${name}`}>
              Open phone {name.toUpperCase()}
            </a>
          ))}
        </nav>
      </header>
      <div className="column">
        <PhoneControls store={phone.store} />
      </div>
      <div className="column">
        <AlertControls phone={phone} />
        <PanelSection title="Issuer login">
          <p>
            Email <code>{DEV_LOGIN.email}</code>
          </p>
          <p>
            Password <code>{DEV_LOGIN.password}</code>
          </p>
        </PanelSection>
        <PanelSection title="Notifications">
          {notifications.length === 0 && <p>None shown.</p>}
          {notifications.map((notification) => (
            <button
              key={notification.id}
              className="notification"
              onClick={() => phone.notifier.tapNotification(notification)}
            >
              <strong>{notification.title}</strong>
              <small>
                {[notification.subtitle, notification.sound ? 'with sound' : 'silent']
                  .filter(Boolean)
                  .join(' · ')}
              </small>
            </button>
          ))}
        </PanelSection>
      </div>
    </>
  );
}
