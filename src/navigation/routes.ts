import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ValidDraft } from '../lib/issuer/draftValidation';

export type TabParamList = {
  Alerts: undefined;
  History: undefined;
  Compose: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AlertDetail: { alertId: string };
  FilteredAlerts: undefined;
  HomeArea: undefined;
  Categories: undefined;
  Readiness: undefined;
  DeviceInfo: undefined;
  About: undefined;
  IssuerSignIn: undefined;
  AlertArea: undefined;
  Preview: { draft: ValidDraft };
  IssuedAlerts: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation()
    interface RootParamList extends RootStackParamList {}
  }
}
