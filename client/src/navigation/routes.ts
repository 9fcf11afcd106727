import type {
  Child,
  DeliveryItem,
  EmergencyContact,
  Place,
  SavedAddress,
  Service,
  TripPoint,
} from '@jekpas/contracts';
import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

/** A trip whose points are still being chosen. */
export interface TripDraft {
  service: Service;
  childId?: string;
  pickup?: Place;
  dropoff?: Place;
  /** Prefills the delivery form. */
  item?: DeliveryItem;
}

export interface PlannedTrip extends TripDraft {
  pickup: Place;
  dropoff: Place;
}

export type TabParamList = { Home: undefined; Activity: undefined; Account: undefined };

export type RootStackParamList = {
  SignIn: undefined;
  VerifyCode: { phone: string; resendAt: string };
  LocationPermission: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  PlacePicker: { draft: TripDraft; point: TripPoint; startsWithSearch?: boolean };
  Booking: PlannedTrip;
  ChangePoint: { trip: PlannedTrip; point: TripPoint };
  Trip: { orderId: string };
  /** `orderId` makes SOS available even if the thread cannot be loaded. */
  Chat: { threadId: string; orderId?: string };
  Completion: { orderId: string };
  OrderDetail: { orderId: string };
  EditName: { name: string };
  SavedAddresses: undefined;
  AddressEditor: { address?: SavedAddress };
  EmergencyContacts: undefined;
  ContactEditor: { contact?: EmergencyContact };
  Children: undefined;
  ChildEditor: { child?: Child };
  Language: undefined;
  Feedback: undefined;
  DeleteAccount: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;
export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its route types here
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
