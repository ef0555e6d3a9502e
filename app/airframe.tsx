import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ArticleSheet } from '../src/features/article/components/ArticleSheet';

export default function AirframeRoute(): ReactElement {
  const typeCode = String(useLocalSearchParams().type);
  return <ArticleSheet key={typeCode} typeCode={typeCode} />;
}
