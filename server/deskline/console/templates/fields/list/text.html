{# The default template creates a scripted tooltip for every cell, which slows the page. #}
<span class="cell-text text-truncate" title="{{ data }}">{{ data }}</span>
