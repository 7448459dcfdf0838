import { useCallback, useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useRule } from '../../../hooks/use-rule';
import type { Row } from '../../../state/pages';

/** The id under which whatever stands above the rows is measured. */
export const PAGE_HEAD = 'head';

interface RowLayouts {
  measure(id: string, event: LayoutChangeEvent): void;
  layoutOf(rows: unknown, index: number): { index: number; offset: number; length: number };
}

/** Where each row lies, so that a long page has its full length at once. A row is one rule high until it is measured. */
export function useRowLayouts(rows: readonly Row[]): RowLayouts {
  const rule = useRule();
  const [heights, setHeights] = useState<ReadonlyMap<string, number>>(new Map());

  const measure = useCallback<RowLayouts['measure']>(
    (id, { nativeEvent }) => {
      const height = Math.round(nativeEvent.layout.height);
      // A covered screen measures as nothing.
      if (height === 0) return;
      setHeights((known) => ((known.get(id) ?? rule) === height ? known : new Map(known).set(id, height)));
    },
    [rule],
  );

  const layoutOf = useMemo<RowLayouts['layoutOf']>(() => {
    const edges = [heights.get(PAGE_HEAD) ?? 0];
    for (const { id } of rows) edges.push(edges.at(-1)! + (heights.get(id) ?? rule));
    return (_, index) => ({ index, offset: edges[index]!, length: edges[index + 1]! - edges[index]! });
  }, [rows, heights, rule]);

  return { measure, layoutOf };
}
