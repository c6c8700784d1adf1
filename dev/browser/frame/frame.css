.frame {
  background: #e4e8e5;
  color: #101613;
  font: 13px NotoSans-Regular;

  main {
    display: flex;
    flex-wrap: wrap;
    align-items: flex-start;
    justify-content: center;
    gap: 40px;
    padding: 12px;
  }

  .phone {
    padding: 10px;
    border-radius: 46px;
    background: #111;
  }

  iframe {
    display: block;
    border: 0;
    border-radius: 36px;
  }

  .phone[inert] iframe {
    opacity: 0.2;
  }

  aside {
    width: 340px;
  }

  fieldset {
    margin: 0 0 8px;
    border: 1px solid #bcc5be;
    border-radius: 8px;
  }

  legend {
    font-family: NotoSans-Bold;
  }

  label,
  p {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 8px;
    margin: 6px 0;
  }

  select {
    width: 180px;
  }
}
