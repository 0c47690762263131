{% extends "layout.html" %}
{% block content %}
<section>
  <h2>How do I get a clean scan?</h2>
  <p>Lay the paper flat in even light, and keep all four corners in view. Drag the corners if the outline is off. One scan can hold up to 20 pages.</p>
</section>
<section>
  <h2>Some handwriting is left, or some print is gone</h2>
  <p>Open the page and touch it up. The erase brush removes what is left, and the restore brush brings print back. Your original is kept, so you can always compare.</p>
</section>
<section>
  <h2>A page says it is waiting</h2>
  <p>Erasing and Image to Word need a connection. The page carries on by itself when you are back online. If it fails, tap Retry. Notes mode works offline.</p>
</section>
<section>
  <h2>How does the mistake notebook work?</h2>
  <p>Scan in Mistake mode and draw a box around each wrong question. Practise with the blank version and mark whether you got it right. Three right answers in a row make it mastered.</p>
</section>
<section>
  <h2>Do I need an account?</h2>
  <p>Not to scan, erase, practise or export. Sign in to back up your papers, see them on another device or subscribe to VIP. What you have already scanned moves into your account.</p>
</section>
<section>
  <h2>What does VIP add?</h2>
  <p>Without VIP you get three exports a day, in standard quality with a small watermark. VIP adds unlimited HD exports without a watermark, mistake PDFs, Image to Word and library downloads.</p>
</section>
<section>
  <h2>How do I cancel or restore VIP?</h2>
  <p>Cancel in the subscription settings of the App Store or Google Play. On a new phone, sign in to the same account; if VIP is missing, tap Restore purchases.</p>
</section>
<section>
  <h2>How do I delete my data?</h2>
  <p>Open the Me tab and choose to delete your account and data. This cannot be undone, and it does not cancel a store subscription.</p>
</section>
{% endblock %}
