import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useMemo} from 'react';
import {StatusBar} from 'react-native';
import {usePalette} from '../contexts/ThemeContext';
import {CatchUpScreen} from '../screens/CatchUp/CatchUpScreen';
import {DeadlineFormScreen} from '../screens/DeadlineForm/DeadlineFormScreen';
import {DeductionScreen} from '../screens/Deduction/DeductionScreen';
import {DetailScreen} from '../screens/Detail/DetailScreen';
import {EditProfileScreen} from '../screens/EditProfile/EditProfileScreen';
import {GiftScreen} from '../screens/Gift/GiftScreen';
import {RemindersScreen} from '../screens/Reminders/RemindersScreen';
import {RulesScreen} from '../screens/Rules/RulesScreen';
import {AddProgrammeScreen} from '../screens/Subsidies/AddProgrammeScreen';
import {SubsidiesScreen} from '../screens/Subsidies/SubsidiesScreen';
import {YearScreen} from '../screens/Timeline/YearScreen';
import type {StackRoutes} from './routes';
import {Tabs} from './Tabs';
import {useLinkFollower} from './useLinkFollower';

const Stack = createStackNavigator<StackRoutes>();

declare module '@react-navigation/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merging is how `useNavigation` learns the routes
  interface RootNavigator extends AppStack {}
}
type AppStack = typeof Stack;

const screenOptions = {headerShown: false, cardStyle: {flex: 1}};

export function Navigator() {
  const palette = usePalette();
  const navigation = useNavigationContainerRef<StackRoutes>();
  const onReady = useLinkFollower(navigation);
  const theme = useMemo(() => {
    const {dark, background, card, text, line, accent} = palette;
    const colors = {background, card, text, border: line, primary: accent};
    return {...DefaultTheme, dark, colors: {...DefaultTheme.colors, ...colors}};
  }, [palette]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{enabled: false}}
      onReady={onReady}>
      <StatusBar barStyle="light-content" />
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Detail" component={DetailScreen} />
        <Stack.Screen name="DeadlineForm" component={DeadlineFormScreen} />
        <Stack.Screen name="CatchUp" component={CatchUpScreen} />
        <Stack.Screen name="Gift" component={GiftScreen} />
        <Stack.Screen name="Subsidies" component={SubsidiesScreen} />
        <Stack.Screen name="AddProgramme" component={AddProgrammeScreen} />
        <Stack.Screen name="Year" component={YearScreen} />
        <Stack.Screen name="Deduction" component={DeductionScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="Rules" component={RulesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
