{% extends "layout.html" %}
{% block content %}
<section>
  <h2>In short</h2>
  <p>We use your pages only to give you the result you asked for and, if you sign in, to back them up. We show no ads, sell no data and do not train models on your pages.</p>
</section>
<section>
  <h2>Without an account</h2>
  <p>Your papers and mistakes stay on your device. To erase a page, the app sends it to our server. We delete that upload when processing ends, and the result within an hour. Location data in your photos is never sent.</p>
</section>
<section>
  <h2>With an account</h2>
  <ul>
    <li>We store your phone number or e-mail address, to sign you in.</li>
    <li>We store your folders, papers, mistakes, tags, practice results and their images, to sync your devices.</li>
    <li>If you subscribe, we store the store’s purchase reference, your plan and its end date. We never see your payment details.</li>
  </ul>
</section>
<section>
  <h2>Who else receives data</h2>
  <p>Our e-mail or SMS provider receives your address or number to deliver the sign-in code. Apple or Google confirms your subscription. Our server uses your network address to limit abuse.</p>
</section>
<section>
  <h2>Camera and photos</h2>
  <p>The app uses the camera only while you scan, and reads only the photos that you pick.</p>
</section>
<section>
  <h2>Deleting your data</h2>
  <p>What you delete in the app is removed from the server after 30 days, and its images about a week later. Deleting your account in the Me tab signs out all your devices and removes your account and images from the server within 24 hours. Backups are kept for at most 30 days.</p>
</section>
<section>
  <h2>Children</h2>
  <p>Children under 14, or under the age of consent where they live, should use Reblank with a parent or guardian. A parent or guardian can write to us to see, correct or delete a child’s data.</p>
</section>
{% endblock %}
