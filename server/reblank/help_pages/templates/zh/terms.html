{% extends "layout.html" %}
{% block content %}
<section>
  <h2>使用再练卷</h2>
  <p>再练卷帮助你把试卷变成复习资料。使用本应用即表示你接受本协议；未成年人须由父母或监护人代为同意。</p>
</section>
<section>
  <h2>你的内容</h2>
  <p>你拍摄的内容归你所有，我们只为提供服务而处理和保存它们。请只扫描你有权复制的材料，不得用本应用涂改成绩、证书或其他凭证。</p>
</section>
<section>
  <h2>请检查结果</h2>
  <p>自动擦除和文字识别可能出错，打印或分享之前请先检查。</p>
</section>
<section>
  <h2>VIP 订阅</h2>
  <ul>
    <li>费用由 App Store 或 Google Play 按购买前显示的价格收取。</li>
    <li>订阅会自动续费；如需取消，请在当前周期结束前至少 24 小时到应用商店操作。</li>
    <li>免费试用结束前未取消的，将转为付费订阅。</li>
    <li>退款由应用商店处理。每笔购买只属于一个再练卷账号。</li>
  </ul>
</section>
<section>
  <h2>题库</h2>
  <p>题库试卷仅供个人学习和教学使用，不得转售或再次发布。</p>
</section>
<section>
  <h2>限额与可用性</h2>
  <p>每个账号最多可存储 {{ storage_limit_gigabytes }}&nbsp;GB 图片和 {{ row_limit_gigabytes }}&nbsp;GB 其他数据。我们会限制自动化或过量的使用，服务偶尔也可能中断。重要内容请导出备份。</p>
</section>
<section>
  <h2>终止与变更</h2>
  <p>你可以随时在“我的”里注销账号，订阅需要另行在应用商店取消。协议如有变更，我们会在本页公布。本协议不限制你依法享有的消费者权利。</p>
</section>
{% endblock %}
