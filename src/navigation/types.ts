import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

/** The tabs show the selected circle. */
export type TabParamList = {
  Home: undefined;
  Messages: undefined;
  Location: undefined;
  Alerts: undefined;
  Planner: undefined;
};

export type RootStackParamList = {
  // Signed out.
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;

  // The only screen until the current terms are accepted.
  Terms: undefined;

  // The selected circle. Tabs shows the circles list while there is none.
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Vitals: undefined;
  /** `date` is the planner's visible `YYYY-MM-DD`; no `taskId` creates a task. */
  TaskEditor: { date: string; taskId?: string };

  // Any circle of the user.
  AlertDetail: { wearerId: string; alertId: string };
  CircleMembers: { wearerId: string };
  MemberRights: { wearerId: string; userId: string };
  Invite: { wearerId: string };
  WearerDetails: { wearerId: string };
  EditWearer: { wearerId: string };
  ReplaceWatch: { wearerId: string };
  EmergencyInfo: { wearerId: string };
  EditEmergencyInfo: { wearerId: string };

  // The account.
  Circles: { inviteCode?: string } | undefined;
  PairWatch: undefined;
  NotificationPermission: undefined;
  Profile: undefined;
  EditProfile: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Faq: undefined;
  /** The accepted terms, read-only. */
  TermsOfUse: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<TabParamList, Name>,
    RootScreenProps<'Tabs'>
  >;

declare global {
  namespace ReactNavigation {
    // Gives `useNavigation()` and `navigationRef` the types of the root stack.
    interface RootParamList extends RootStackParamList {}
  }
}
