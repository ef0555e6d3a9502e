import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

export default function UnknownRoute(): ReactElement {
  return <Redirect href="/" />;
}
