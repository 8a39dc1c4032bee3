.fields > * {
  flex: 1 1 10rem;
}
