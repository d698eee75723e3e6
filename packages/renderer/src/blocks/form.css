.remark,
.response.sent > .questions,
.response:not(.sent) > .thanks {
  display: none;
}

.thanks:focus {
  outline: 0;
}

.questions textarea {
  max-height: 50vh;
  field-sizing: content;
}
