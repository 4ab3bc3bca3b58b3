import { useState, type ComponentProps, type ReactElement } from 'react';

import { Chip } from './Chip';
import { Choices } from './Choices';
import { Row } from './Row';
import { Sheet } from './Sheet';

type Props<Value extends string | null> = ComponentProps<typeof Choices<Value>> & {
  label: string;
  title: string;
  chosen?: boolean;
};

/** A chip that opens its choices in a sheet. */
export function MenuChip<Value extends string | null>({
  label,
  title,
  chosen = false,
  onChange,
  ...choices
}: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        aria-checked={undefined}
        icon="chevron-down"
        label={label}
        chosen={chosen}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Row wrap>
            <Choices
              {...choices}
              onChange={(value) => {
                setOpen(false);
                onChange(value);
              }}
            />
          </Row>
        </Sheet>
      )}
    </>
  );
}
