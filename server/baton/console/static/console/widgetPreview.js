const COLOR_PATTERN = /^#[0-9a-f]{6}$/i;

const frame = document.querySelector('.widget-preview');
const picker = document.querySelector('input[type="color"]');
const { greeting, color } = picker.form.elements;
const defaultColor = getComputedStyle(document.body).getPropertyValue('--color-accent');

picker.addEventListener('input', () => (color.value = picker.value));
picker.form.addEventListener('input', updatePreview);
frame.addEventListener('load', updatePreview);
updatePreview();

function updatePreview() {
  const validColor = COLOR_PATTERN.test(color.value) ? color.value : '';
  picker.value = validColor || defaultColor;
  const preview = { type: 'preview', greeting: greeting.value, color: validColor };
  frame.contentWindow.postMessage(preview, location.origin);
}
