.notice {
  white-space: pre-wrap;
}
