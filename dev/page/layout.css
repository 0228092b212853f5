:root {
  --ground: #f4f6fb;
  --card: #fff;
  --tint: #e9efff;
  --good: #046c4e;
  --gap: 1.25rem;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #0b0d14;
    --card: #161922;
    --tint: #1d2745;
    --good: #6ee7b7;
  }
}
main,
.columns,
.columns > div {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--gap);
}
main {
  max-width: 72rem;
  padding-inline: clamp(0.75rem, 3vw, 1.5rem);
}
.columns {
  grid-template-columns: repeat(auto-fit, minmax(min(24rem, 100%), 1fr));
}
section {
  padding: clamp(1rem, 3vw, 1.5rem);
  border: 1px solid var(--line);
  border-radius: 1rem;
  background: var(--card);
}
h2 {
  margin: 0 0 0.15rem;
  font-size: 1.2rem;
}
b {
  font-weight: 600;
}
small {
  display: block;
}
a {
  color: var(--accent);
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 2rem;
  padding: clamp(1.25rem, 4vw, 2.5rem);
  border-radius: 1.25rem;
  color: #fff;
  background:
    radial-gradient(34rem 16rem at 88% 118%, #fb923c, #c0568a80 45%, transparent),
    linear-gradient(165deg, #0c1445, #1e3fb8);
}
header > :first-child {
  flex: 1 1 22rem;
}
header p {
  max-width: 36rem;
  color: #dbe4ff;
  font-size: 1.05rem;
}
h1 {
  display: flex;
  align-items: center;
  gap: 0.3em;
  margin: 0 0 1rem;
  font-size: clamp(1.7rem, 6vw, 2.6rem);
  letter-spacing: -0.02em;
}
h1 img {
  width: 1.25em;
}
h1 span {
  color: #fde68a;
  font-weight: 300;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem;
  max-width: 28rem;
  margin-top: 1.5rem;
}
nav a {
  flex: 1 1 11rem;
  padding: 0.7rem 1.1rem;
  border: 1px solid #ffffff80;
  border-radius: 0.75rem;
  color: #fff;
  text-decoration: none;
}
nav a:first-child {
  background: #fff;
  color: #14267a;
}
nav a:hover {
  opacity: 0.88;
}
nav a:focus-visible {
  outline-color: #fff;
}
nav small {
  color: inherit;
}
.table-card {
  display: grid;
  gap: 0.6rem;
  width: 13rem;
  padding: 1rem;
  border-radius: 1rem;
  background: var(--card);
  box-shadow: 0 0.75rem 2rem #0005;
  color: var(--ink);
  text-align: center;
}

form {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 1rem;
}
form button.primary {
  width: auto;
  margin: 0;
  padding-inline: 1.4rem;
  border-radius: 0.75rem;
}
