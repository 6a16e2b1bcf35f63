const PREVIEW_CSS = `
  html { color-scheme: light dark; background: light-dark(#d5dad8, #050706); }
  /* The transform makes the phone-width body contain fixed-position sheets and toasts. */
  body { max-width: 430px; margin: 0 auto; transform: translateZ(0); word-break: keep-all; }
  * { scrollbar-width: none; }
  input { outline: none; }
  dialog { max-width: 340px; padding: 20px; border: 0; border-radius: 20px; white-space: pre-wrap; font: 14px/1.5 Pretendard-Regular; }
  dialog button { float: right; }
  /* Gives react-native-web's switch the size and white thumb that it has on a phone. */
  div:has(> input[role='switch']) { width: 51px !important; height: 31px !important; }
  div:has(> input[role='switch']:disabled) { opacity: 0.4; }
  div:has(> input[role='switch']) > :nth-child(1) { height: 100%; border-radius: 16px !important; }
  div:has(> input[role='switch']) > :nth-child(2) { width: 27px !important; height: 27px !important; left: 2px; margin: 2px 0 !important; background: #fff !important; }
  div:has(> input[role='switch']:checked) > :nth-child(2) { left: 22px; }
`;

export function installPreviewStyles(): void {
  const style = document.createElement('style');
  style.textContent = PREVIEW_CSS;
  document.head.append(style);
}
