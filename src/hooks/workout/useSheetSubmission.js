import { useMutation } from '@tanstack/react-query';

/** `submit(save)` closes the sheet once `save()` resolves. `sheetProps` go to a FormSheet. */
export function useSheetSubmission(onClose) {
  const { mutate, error, reset } = useMutation({
    mutationFn: (save) => save(),
    onSuccess: () => onClose(),
  });
  function handleClose() {
    reset();
    onClose();
  }
  return { submit: mutate, sheetProps: { error, onClose: handleClose } };
}
