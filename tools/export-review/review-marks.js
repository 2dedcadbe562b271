// Runs in the reviewer's browser. It keeps the form's values in localStorage and downloads them.

const STORAGE_KEY = 'library-review';
const form = document.querySelector('form');

function readMarks() {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');
}

for (const [name, value] of Object.entries(readMarks())) {
  const field = form.elements.namedItem(name);
  if (field) field.value = value;
}

form.addEventListener('input', ({ target }) => {
  localStorage.setItem(
    STORAGE_KEY,
    JSON.stringify({ ...readMarks(), [target.name]: target.value }),
  );
});

document.querySelector('button').addEventListener('click', () => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([JSON.stringify(readMarks(), null, 2)]));
  link.download = 'library-marks.json';
  link.click();
});
