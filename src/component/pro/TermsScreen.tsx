import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { APPLE_LICENCE, PUBLISHER_LINKS } from '../../api/pro/config';
import { LegalPage } from './LegalPage';
import { TERMS } from './legalText';

const LINKS = {
  'Read this online': PUBLISHER_LINKS.terms,
  "Apple's standard licence": Platform.OS === 'ios' ? APPLE_LICENCE : null,
  'Contact the publisher': PUBLISHER_LINKS.support,
};

export function TermsScreen(): ReactElement {
  return <LegalPage title="Terms of use" text={TERMS} links={LINKS} />;
}
