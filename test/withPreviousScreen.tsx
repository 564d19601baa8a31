import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

const Stack = createNativeStackNavigator();

const PreviousScreen = ({ navigation }) => {
  useEffect(() => navigation.navigate('Pushed'), [navigation]);
  return null;
};

/** For `renderScreen`: pushes `Screen` above another one, so that `goBack` has a target. */
export const withPreviousScreen = Screen => {
  const StackWithPreviousScreen = ({ route }) => (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Previous" component={PreviousScreen} />
      <Stack.Screen name="Pushed" component={Screen} initialParams={route.params} />
    </Stack.Navigator>
  );
  return StackWithPreviousScreen;
};
