import { useState } from 'react';

import { Row } from '../cards';
import { Sheet } from '../modals';

/** A row that opens its children in a sheet of the same title. */
export function SheetRow({ children, ...rowProps }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row {...rowProps} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={rowProps.title} onClose={() => setIsOpen(false)}>
        {children}
      </Sheet>
    </>
  );
}
