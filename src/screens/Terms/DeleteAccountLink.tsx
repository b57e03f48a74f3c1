import { useState } from 'react';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { DeleteAccountForm } from '../DeleteAccount/DeleteAccountForm';

/** Profile is unreachable until the terms are accepted, and deletion must not depend on that. */
export function DeleteAccountLink() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isLastAdmin, setIsLastAdmin] = useState(false);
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
        {isLastAdmin ? (
          <Notice
            tone="warning"
            title="Hand over first"
            message="You’re the only admin of a circle. Accept the terms, make someone else an admin or delete the circle, then delete your account in Profile."
          />
        ) : (
          <DeleteAccountForm onLastAdmin={() => setIsLastAdmin(true)} />
        )}
      </BottomSheet>
    </>
  );
}
