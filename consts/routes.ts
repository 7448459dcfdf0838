import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Place } from '../core/model/types';

export type Routes = {
  Home: undefined;
  Typing: undefined;
  Share: Place;
  /** With no link, it asks for one. */
  Join: { link: string } | undefined;
  Order: { storeId: string };
  Settings: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
