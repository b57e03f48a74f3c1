import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { DeleteAccountForm } from '../DeleteAccount/DeleteAccountForm';

/** Profile is unreachable until the terms are accepted, and deletion must not depend on that. */
export function DeleteAccountLink() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        label="Delete my account instead"
        variant="text"
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title="Delete account"
        onClose={() => setIsSheetVisible(false)}
      >
        <DeleteAccountForm />
      </BottomSheet>
    </>
  );
}
