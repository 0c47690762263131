{% extends "layout.html" %}
{% block content %}
<section>
  <h2>Scanning and erasing</h2>
  <details>
    <summary>How do I get a clean scan?</summary>
    <p>Lay the paper flat in even light, and keep all four corners in view. Drag the corners if the outline is off. One scan can hold up to 20 pages.</p>
  </details>
  <details>
    <summary>Some handwriting is left, or some print is gone</summary>
    <p>Open the page and tap Touch up. Erase removes what is left, and Restore brings print back. If the page has spots to check, start there. Your original is kept, so you can always compare.</p>
  </details>
  <details>
    <summary>A page says it is waiting</summary>
    <p>Erasing and Image to Word need a connection. The page carries on by itself when you are back online with the app open. If it fails, tap Retry. Notes mode works offline.</p>
  </details>
  <details>
    <summary>How do I print a blank paper?</summary>
    <p>Open the paper, tap Print and choose your printer. If your phone finds none, tap Save PDF and print it elsewhere.</p>
  </details>
  <details>
    <summary>How does the mistake notebook work?</summary>
    <p>Scan in Mistake mode and draw a box around each wrong question. Practise with the blank version and mark whether you got it right. Three right answers in a row make it mastered.</p>
  </details>
</section>
<section>
  <h2>Your account</h2>
  <details>
    <summary>Do I need an account?</summary>
    <p>Not to scan, erase, practise or export a PDF. Sign in to back up your papers, see them on another device or subscribe to VIP. What you have already scanned moves into your account.</p>
  </details>
  <details>
    <summary>My papers are missing on another phone</summary>
    <p>Sign in the same way on both: a phone number and an e-mail address are separate accounts. Then tap Sync now on the Me tab, first on the phone that has the papers.</p>
  </details>
  <details>
    <summary>How much can I store?</summary>
    <p>An account holds {{ storage_limit_gigabytes }}&nbsp;GB of pictures, and {{ row_limit_gigabytes }}&nbsp;GB of text, touch-ups and practice history. When either is full, new work stays on your phone. A deleted paper frees its space after about five weeks.</p>
  </details>
  <details>
    <summary>How do I delete my data?</summary>
    <p>On the Me tab, tap Delete account and data. Without an account, tap Delete data on this phone. This cannot be undone, and it does not cancel a store subscription.</p>
  </details>
</section>
<section>
  <h2>VIP</h2>
  <details>
    <summary>What does VIP add?</summary>
    <p>Without VIP you get three exports a day, in standard quality with a small watermark. VIP adds unlimited HD exports without a watermark, mistake PDFs, Word documents and library downloads.</p>
  </details>
  <details>
    <summary>How do I cancel or restore VIP?</summary>
    <p>Cancel in the subscription settings of the App Store or Google Play. On a new phone, sign in to the same account. If VIP is missing, open the VIP page from the Me tab and tap Restore purchases.</p>
  </details>
</section>
{% endblock %}
