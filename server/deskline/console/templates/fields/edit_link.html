<a class="cell-text text-truncate fw-bold" href="{{ edit_url(request, view.key, row[view.pk_attr]) }}">{{ data }}</a>
