.slots .choices {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(150px, 1fr));
  max-height: 252px;
  margin: -4px;
  padding: 4px;
  overflow-y: auto;

  & span {
    padding: 13px 4px;
    font-size: 0.875rem;
  }
}
