const libraryMock = require('@gorhom/bottom-sheet/mock');
const { useImperativeHandle, useState } = require('react');

// The library's mock renders a modal's content while the modal is closed.
function BottomSheetModal({ ref, children, footerComponent: Footer, onChange, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);

  function present() {
    setIsPresented(true);
    onChange?.(0);
  }

  function dismiss() {
    if (isPresented) {
      setIsPresented(false);
      onChange?.(-1);
      onDismiss?.();
    }
  }

  useImperativeHandle(ref, () => ({ present, dismiss, close: dismiss }));

  if (!isPresented) {
    return null;
  }
  return (
    <>
      {children}
      {Footer && <Footer />}
    </>
  );
}

module.exports = { ...libraryMock, BottomSheetModal, BottomSheetFooter: libraryMock.BottomSheetView };
