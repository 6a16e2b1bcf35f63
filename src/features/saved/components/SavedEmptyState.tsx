import type { ReactElement } from 'react';
import { useOpenTab } from '@/navigation/useOpenTab';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconTile } from '@/shared/components/IconTile';
import { LinkRow } from '@/shared/components/LinkRow';
import { PageScrollView } from '@/shared/components/screens/PageScrollView';
import { CALCULATORS } from '@/shared/snapshot/calculators';
import { UnreadableNotice } from './UnreadableNotice';

export function SavedEmptyState(): ReactElement {
  const openTab = useOpenTab();
  return (
    <PageScrollView>
      <UnreadableNotice />
      <EmptyState
        icon="bookmark"
        title="저장한 계산이 없어요"
        message={'계산 결과를 저장해 두면\n다시 열어 보고 나란히 비교할 수 있어요.'}
      />
      <Card isList>
        {Object.values(CALCULATORS).map(({ label, caption, icon, tone, route }) => (
          <LinkRow
            key={route}
            label={`${label} 계산하기`}
            caption={caption}
            color="text"
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => openTab(route)}
          />
        ))}
      </Card>
    </PageScrollView>
  );
}
