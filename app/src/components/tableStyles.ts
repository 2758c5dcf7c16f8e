import { radius, spacing, TOUCH_TARGET } from '../theme/tokens';
import { themedStyles } from '../theme/useTheme';

/** For a table with a name on the left and figures on the right. */
export const useTableStyles = themedStyles((theme) => ({
  table: { gap: 0, paddingVertical: spacing.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 36 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET + 7,
    paddingVertical: 3,
    borderTopWidth: 1,
    borderTopColor: theme.line,
  },
  name: { flex: 1, rowGap: 0 },
  cell: { width: 84, alignItems: 'flex-end' },
  wideCell: { width: 124, alignItems: 'flex-end' },
  /** Lines plain text up with the text of an input. */
  inset: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: spacing.md },
  input: {
    width: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    borderRadius: radius.sm,
    textAlign: 'right',
    fontWeight: '700',
  },
  alarming: { color: theme.danger.text },
}));
