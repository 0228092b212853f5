:root {
  color-scheme: light dark;
  --ground: #fff;
  --ink: #16181d;
  --muted: #585e6b;
  --line: #d9dce2;
  --edge: #7d8492;
  --wash: #f1f2f5;
  --accent: #1f4fd1;
  --on-accent: #fff;
  --danger: #b3261e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --ground: #131519;
    --ink: #eef0f4;
    --muted: #a5abb8;
    --line: #30343d;
    --edge: #767d8b;
    --wash: #20232a;
    --accent: #9db8ff;
    --on-accent: #10131a;
    --danger: #ffa69e;
  }
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--ground);
  color: var(--ink);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main {
  max-width: 27rem;
  margin: 0 auto;
  padding: 1.5rem 1.25rem 2.5rem;
}
h1 {
  margin: 0.25rem 0 1.25rem;
  font-size: 1.9rem;
  line-height: 1.15;
}
h2 {
  margin: 2rem 0 0.5rem;
  font-size: 1rem;
}
p {
  margin: 0 0 0.75rem;
}
small,
.muted {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}
.error {
  margin: 0.4rem 0 0;
  color: var(--danger);
}
label {
  display: block;
  margin: 0.75rem 0 0.3rem;
  font-size: 0.875rem;
  font-weight: 600;
}
input,
button {
  width: 100%;
  min-height: 3rem;
  padding: 0.5rem 0.8rem;
  border: 1px solid var(--edge);
  border-radius: 0.4rem;
  background: none;
  color: inherit;
  font: inherit;
}
button {
  margin-top: 0.75rem;
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  background: var(--wash);
}
button:active {
  opacity: 0.75;
}
button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}
button.row {
  margin: 0;
  padding: 0.55rem 0.25rem;
  border: 0;
  border-bottom: 1px solid var(--line);
  border-radius: 0;
  text-align: start;
}
button.row small {
  display: block;
  font-variant-numeric: tabular-nums;
}
label.check {
  display: flex;
  align-items: center;
  gap: 0.6rem;
  min-height: 2.75rem;
  margin: 0;
}
label.check input {
  width: 1.5rem;
  min-height: 1.5rem;
  margin: 0;
  accent-color: var(--accent);
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
