import { useLocales } from 'expo-localization';
import type { ReactElement } from 'react';
import { HelpLineCard } from '../../components/safety/HelpLineCard';
import { findHelpLine } from '../../domain/helpLines';
import { useAccount } from '../../queries/account';

/** The crisis card for the user's region, else the device's. It needs no network. */
export function LocalHelpLineCard(): ReactElement {
  const accountRegion = useAccount().data?.region;
  const [deviceLocale] = useLocales();
  return <HelpLineCard helpLine={findHelpLine(accountRegion ?? deviceLocale.regionCode)} />;
}
