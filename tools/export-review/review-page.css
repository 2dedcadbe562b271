body {
  max-width: 76rem;
  margin: 0 auto;
  padding: 0 1rem 2rem;
  background: #f4f6f5;
  color: #14201f;
  font:
    1rem/1.55 system-ui,
    sans-serif;
}
header {
  position: sticky;
  top: 0;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  background: inherit;
}
h1 {
  font-size: 1.4rem;
}
h2,
h3 {
  margin: 0;
}
small,
cite,
summary {
  color: #52615f;
  font-size: 0.85rem;
  font-weight: normal;
}
button {
  padding: 0.7rem 1rem;
  border: 0;
  border-radius: 10px;
  background: #0b6670;
  color: white;
  font: inherit;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem 1rem;
  text-transform: capitalize;
}
a {
  color: #0b6670;
}
article {
  margin: 1.5rem 0;
  padding: 1.5rem;
  border: 1px solid #d5dcda;
  border-radius: 14px;
  background: white;
}
section {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(18rem, 1fr));
  gap: 1.5rem;
  margin-top: 1.25rem;
  padding-top: 1.25rem;
  border-top: 1px solid #d5dcda;
  break-inside: avoid;
}
blockquote {
  margin: 0;
  padding: 0.75rem 1rem;
  border-radius: 10px;
  background: #fcf6ea;
}
[lang='ar'],
[lang='ur'] {
  font:
    1.25rem/2 Amiri,
    'Noto Naskh Arabic',
    'Traditional Arabic',
    serif;
}
mark {
  background: #f6d98a;
}
fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 1rem;
  margin: 0;
  padding: 0;
  border: 0;
  font-size: 0.9rem;
}
textarea {
  width: 100%;
  padding: 0.5rem;
  border: 1px solid #a9b5b2;
  border-radius: 8px;
  font: inherit;
  field-sizing: content;
}
