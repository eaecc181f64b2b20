import {useState} from 'react';
import ListRow from '../../components/ListRow';

/** A ListRow that opens the sheet or dialog which `renderModal(closeModal)` returns. */
const ModalRow = ({renderModal, ...props}) => {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow onPress={() => setIsOpen(true)} {...props} />
      {isOpen && renderModal(() => setIsOpen(false))}
    </>
  );
};

export default ModalRow;
