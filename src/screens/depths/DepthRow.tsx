import type { ComponentProps, ReactElement } from 'react';
import { subjectOf } from '@/trench/depths';
import type { Tables } from '@/trench/records';
import type { Depth } from '@/trench/schema';
import { describeDepth } from '@/trench/wording';
import { Row } from '@/ui/Row';
import { useLanguage } from '@/ui/useTexts';
import { PipeSwatch } from '../installations/PipeName';

interface Props extends Pick<ComponentProps<typeof Row>, 'inset' | 'leading' | 'onPress'> {
  records: Tables;
  depth: Depth;
}

export function DepthRow({ records, depth, ...row }: Props): ReactElement {
  const way = describeDepth(records, depth, useLanguage());
  const subject = subjectOf(records, depth);
  return (
    <Row
      leading={subject && 'type' in subject && <PipeSwatch type={subject.type} />}
      {...row}
      title={`${depth.depthCm} cm`}
      details={[way, depth.note]}
    />
  );
}
