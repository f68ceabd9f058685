import type { FlashListRef } from '@shopify/flash-list';
import { router, useScrollToTop } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useRef, useState, type ReactElement } from 'react';
import { CategoryHeader } from '../../components/profile/CategoryHeader';
import { FactListSkeleton, FactRow } from '../../components/profile/FactRow';
import { MissingAttributes } from '../../components/profile/MissingAttributes';
import {
  Button,
  EmptyState,
  IconButton,
  ListGroupItem,
  ScreenList,
  SectionHeader,
  TabScreen,
} from '../../components/ui';
import { listMemoryItems, type CategoryItem, type MemoryItem } from '../../domain/facts';
import type { FactCategory } from '../../generated/api';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSheets } from '../../hooks/useSheets';
import { useAccount } from '../../queries/account';
import { useMemoryFacts } from '../../queries/memory';
import { usePlans } from '../../queries/plans';
import { SectionStatus } from '../shared/SectionStatus';
import { AccountActions } from './AccountActions';
import { FactSheets, type FactSelection } from './facts/FactSheets';
import { ProfileHeader } from './ProfileHeader';
import { ProfileLinks } from './ProfileLinks';

export function ProfileScreen(): ReactElement {
  const isOffline = !useIsOnline();
  const factsQuery = useMemoryFacts();
  const queries = [factsQuery, useAccount(), usePlans()];
  const facts = factsQuery.data;
  const [expandedCategories, setExpandedCategories] = useState<FactCategory[]>([]);
  const [selection, setSelection] = useState<FactSelection>({ attribute: null });
  const { openSheet, getSheetProps } = useSheets<'fact'>();
  const listRef = useRef<FlashListRef<MemoryItem>>(null);
  useScrollToTop(listRef);

  function openFactSheet(newSelection: FactSelection): void {
    setSelection(newSelection);
    openSheet('fact');
  }

  function toggleCategory({ category, isCollapsed }: CategoryItem): void {
    const others = expandedCategories.filter((other) => other !== category);
    setExpandedCategories(isCollapsed ? [...others, category] : others);
  }

  function renderItem({ item, index }: { item: MemoryItem; index: number }): ReactElement {
    if (item.type === 'category') {
      return (
        <CategoryHeader item={item} isFirst={index === 0} onToggle={() => toggleCategory(item)} />
      );
    }
    const { fact } = item;
    return (
      <ListGroupItem index={item.index} count={item.count}>
        <FactRow fact={fact} onPress={() => openFactSheet({ attribute: fact.attribute, fact })} />
      </ListGroupItem>
    );
  }

  return (
    <TabScreen title="Profile" isOffline={isOffline}>
      <ScreenList
        ref={listRef}
        data={listMemoryItems(facts ?? [], expandedCategories)}
        keyExtractor={(item) => (item.type === 'fact' ? item.fact.id : item.category)}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
        ListHeaderComponent={
          <>
            <ProfileHeader />
            <SectionHeader
              title="What Metier remembers"
              subtitle="Counselors use this in every chat."
              action={
                <IconButton
                  icon={Plus}
                  label="Add to memory"
                  isDisabled={isOffline}
                  onPress={() => openFactSheet({ attribute: null })}
                />
              }
            />
            <SectionStatus
              query={factsQuery}
              subject="your memory"
              skeleton={<FactListSkeleton />}
            />
          </>
        }
        ListEmptyComponent={
          facts && (
            <EmptyState
              icon={Sparkles}
              title="Nothing remembered yet"
              message="What you share shows up here, so you never have to repeat it."
              action={
                <Button
                  label="Answer a few questions"
                  onPress={() => router.navigate('/about-you')}
                />
              }
            />
          )
        }
        ListFooterComponent={
          <>
            {facts && (
              <MissingAttributes
                facts={facts}
                isDisabled={isOffline}
                onAdd={(attribute) => openFactSheet({ attribute })}
              />
            )}
            <ProfileLinks isOffline={isOffline} />
            <AccountActions isOffline={isOffline} />
          </>
        }
      />
      <FactSheets {...getSheetProps('fact')} {...selection} />
    </TabScreen>
  );
}
