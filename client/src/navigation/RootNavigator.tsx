import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';

import { BackgroundServices } from '../background/BackgroundServices';
import { COLORS } from '../constants/theme';
import { useSession } from '../context/SessionContext';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { EditNameScreen } from '../screens/account/EditNameScreen';
import { FeedbackScreen } from '../screens/account/FeedbackScreen';
import { LanguageScreen } from '../screens/account/LanguageScreen';
import { AddressEditorScreen } from '../screens/addresses/AddressEditorScreen';
import { SavedAddressesScreen } from '../screens/addresses/SavedAddressesScreen';
import { BookingScreen } from '../screens/booking/BookingScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ChildEditorScreen } from '../screens/children/ChildEditorScreen';
import { ChildrenScreen } from '../screens/children/ChildrenScreen';
import { CompletionScreen } from '../screens/completion/CompletionScreen';
import { ContactEditorScreen } from '../screens/contacts/ContactEditorScreen';
import { EmergencyContactsScreen } from '../screens/contacts/EmergencyContactsScreen';
import { LocationPermissionScreen } from '../screens/location-permission/LocationPermissionScreen';
import { OrderDetailScreen } from '../screens/order-detail/OrderDetailScreen';
import { ChangePointScreen, PlacePickerScreen } from '../screens/place-picker/PlacePickerScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { VerifyCodeScreen } from '../screens/sign-in/VerifyCodeScreen';
import { TripScreen } from '../screens/trip/TripScreen';
import { navigationRef, type RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: COLORS.background },
};

export function RootNavigator(): ReactElement {
  const { status } = useSession();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer ref={navigationRef} theme={THEME} onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {status === 'signedOut' && (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
          </>
        )}
        {status === 'onboarding' && (
          <Stack.Screen name="LocationPermission" component={LocationPermissionScreen} />
        )}
        {status === 'signedIn' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="PlacePicker"
              component={PlacePickerScreen}
              getId={({ params }) => params.point}
            />
            <Stack.Screen name="Booking" component={BookingScreen} />
            <Stack.Screen name="ChangePoint" component={ChangePointScreen} />
            <Stack.Screen
              name="Trip"
              component={TripScreen}
              getId={({ params }) => params.orderId}
            />
            <Stack.Screen
              name="Chat"
              component={ChatScreen}
              getId={({ params }) => params.threadId}
            />
            <Stack.Screen name="Completion" component={CompletionScreen} />
            <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
            <Stack.Screen name="EditName" component={EditNameScreen} />
            <Stack.Screen name="SavedAddresses" component={SavedAddressesScreen} />
            <Stack.Screen name="AddressEditor" component={AddressEditorScreen} />
            <Stack.Screen name="EmergencyContacts" component={EmergencyContactsScreen} />
            <Stack.Screen name="ContactEditor" component={ContactEditorScreen} />
            <Stack.Screen name="Children" component={ChildrenScreen} />
            <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
            <Stack.Screen name="Language" component={LanguageScreen} />
            <Stack.Screen name="Feedback" component={FeedbackScreen} />
            <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          </>
        )}
      </Stack.Navigator>
      {status === 'signedIn' && isReady && <BackgroundServices />}
    </NavigationContainer>
  );
}
