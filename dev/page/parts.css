.rows {
  margin: 0;
  padding: 0;
  list-style: none;
}
.rows > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 1rem;
  padding: 0.6rem 0;
  border-top: 1px solid var(--line);
}
.rows > li > :first-child {
  flex: 1 1 9rem;
}
.feed {
  max-height: 17rem;
  overflow-y: auto;
}
.empty {
  margin: 0;
  padding: 1.5rem 1rem;
  border-radius: 0.75rem;
  background: var(--wash);
  color: var(--muted);
  text-align: center;
}
summary {
  cursor: pointer;
}
summary::marker {
  color: var(--edge);
}
details > p,
pre {
  margin: 0.75rem 0;
}
pre {
  font: inherit;
  white-space: pre-wrap;
}

button.copy {
  position: relative;
  width: auto;
  min-height: 2rem;
  margin: 0;
  padding: 0.2rem 0.6rem;
  border: 0;
  background: var(--tint);
  color: var(--accent);
  font:
    500 0.875rem ui-monospace,
    monospace;
  user-select: text;
}
.code .copy {
  font-size: 1.75rem;
  font-weight: 700;
  letter-spacing: 0.12em;
}
.copied::after {
  content: 'Copied';
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  border-radius: inherit;
  background: var(--accent);
  color: var(--on-accent);
}

.codes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(10.5rem, 1fr));
  gap: 2rem;
  padding: 0.5rem 0;
}
figure {
  margin: 0;
  text-align: center;
}
figcaption b {
  margin-right: 0.3rem;
}
.qr svg {
  display: block;
  margin-bottom: 0.6rem;
  border: 1px solid var(--line);
  border-radius: 0.6rem;
}

.checks {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(19rem, 100%), 1fr));
  gap: 0 2rem;
  margin: 0;
  padding: 0;
  list-style: none;
}
.checks li {
  position: relative;
  padding: 1rem 0 0.75rem 2.6rem;
  border-top: 1px solid var(--line);
}
.checks li::before {
  content: counter(list-item);
  position: absolute;
  top: 0.8rem;
  left: 0;
  width: 1.9rem;
  border-radius: 50%;
  background: var(--tint);
  color: var(--accent);
  font-size: 0.875rem;
  font-weight: 700;
  line-height: 1.9rem;
  text-align: center;
}
.checks h3 {
  margin: 0 0 0.3rem;
  font-size: 1rem;
}
.checks p {
  margin-bottom: 0.4rem;
  font-size: 0.925rem;
}
.outcome {
  color: var(--good);
}
