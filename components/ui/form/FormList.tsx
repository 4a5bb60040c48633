import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  createContext,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { type FieldPath, type FieldValues, useFormState } from 'react-hook-form';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '@/lib/theme';

import type { ZodForm } from './useZodForm';

interface Row {
  id: string;
}

export interface FormRows {
  /** The name and the `fields` of a `useFieldArray`. */
  name: string;
  fields: Row[];
  renderRow: (index: number) => ReactNode;
  footer?: ReactNode;
}

interface FormListProps<Input extends FieldValues, Output> {
  form: ZodForm<Input, Output>;
  rows: FormRows;
  /** The space kept between the focused input and the keyboard. */
  bottomOffset: number;
  /** The fields above the rows. */
  children: ReactNode;
}

// A context, because a new `renderScrollComponent` would remount the list.
const BottomOffsetContext = createContext(0);

function ListScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={useContext(BottomOffsetContext)} />;
}

/** The body of a form with a virtualised field array. The form holds the unmounted rows' values. */
export function FormList<Input extends FieldValues, Output>({
  form,
  rows: { name, fields, renderRow, footer },
  bottomOffset,
  children,
}: FormListProps<Input, Output>) {
  const listRef = useRef<FlashListRef<Row>>(null);
  const previousRowCount = useRef(fields.length);

  useEffect(() => {
    if (fields.length > previousRowCount.current) listRef.current?.scrollToEnd({ animated: true });
    previousRowCount.current = fields.length;
  }, [fields.length]);

  return (
    <BottomOffsetContext value={bottomOffset}>
      <FlashList
        ref={listRef}
        data={fields}
        keyExtractor={(row) => row.id}
        renderItem={({ item, index }) => (
          // Without the key, a recycled cell would reuse its focused input for another row.
          <View key={item.id} style={styles.row}>
            {renderRow(index)}
          </View>
        )}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        ListFooterComponent={<>{footer}</>}
        renderScrollComponent={ListScrollView}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <ErrorFocus form={form} arrayName={name} listRef={listRef} />
    </BottomOffsetContext>
  );
}

/** Returns the path of the first field error, such as `['lines', '7', 'debit']`. */
function findErrorPath(errors: object): string[] | undefined {
  if ('message' in errors) return [];
  for (const [key, error] of Object.entries(errors)) {
    const path = key !== 'root' && error && findErrorPath(error);
    if (path) return [key, ...path];
  }
}

/** Resolves once the row is mounted. An animation would unmount it again on the way. */
async function scrollToRow(listRef: RefObject<FlashListRef<Row> | null>, index: number) {
  await listRef.current?.scrollToIndex({ index, animated: false });
  // `scrollToIndex` stops at the end of the rows, which can leave the last ones under the keyboard.
  const layout = listRef.current?.getLayout(index);
  if (!layout) return;
  listRef.current?.scrollToOffset({
    offset: layout.y,
    skipFirstItemOffset: false,
    animated: false,
  });
}

interface ErrorFocusProps<Input extends FieldValues, Output> {
  form: ZodForm<Input, Output>;
  arrayName: string;
  listRef: RefObject<FlashListRef<Row> | null>;
}

/** After a submit, scrolls to the first error, which mounts its field, and focuses that field. */
function ErrorFocus<Input extends FieldValues, Output>({
  form,
  arrayName,
  listRef,
}: ErrorFocusProps<Input, Output>) {
  const { errors, submitCount } = useFormState({ control: form.control });

  const focusFirstError = useEffectEvent(async () => {
    const path = findErrorPath(errors);
    if (!path) return;
    const [name, rowIndex] = path;
    if (name === arrayName) await scrollToRow(listRef, Number(rowIndex));
    else listRef.current?.scrollToTop({ animated: false });
    form.setFocus(path.join('.') as FieldPath<Input>);
  });

  useEffect(() => void focusFirstError(), [submitCount]);

  return null;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.xl },
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
  row: { paddingBottom: spacing.lg },
});
