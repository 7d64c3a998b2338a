.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 20px clamp(8px, 2vw, 20px);
  color: var(--foreground);
  font-size: 20px;
  font-weight: 700;
  text-decoration: none;
}

.brand img {
  width: 32px;
  border-radius: 9px;
}

.navbar-vertical .navbar-collapse .navbar-nav .nav-link {
  margin: 2px 12px;
  padding: 10px 12px;
  border-radius: 10px;
}

.navbar-vertical .navbar-collapse .navbar-nav .nav-link.active {
  background: color-mix(in srgb, var(--primary) 12.5%, transparent);
  color: var(--primary);
}

.nav-link-icon {
  display: inline-flex !important;
  align-items: center;
  justify-content: center;
  color: inherit;
}

.account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 16px 20px;
  border-top: 1px solid var(--border);
}

.page-wrapper .container-xl {
  padding-inline: clamp(16px, 3vw, 32px);
}

.page-body form[action] .mb-3 {
  margin-bottom: 4px !important;
}

/* The fields of a row are stacked on a phone. */
.page-body form[action] .row {
  row-gap: 16px;
}

.page-header {
  margin-top: 28px;
}

.narrow-page {
  margin: 10vh auto 0;
  padding-inline: 16px;
}

.narrow-page .brand {
  justify-content: center;
}

.state {
  padding: 3px 10px;
  border-radius: 999px;
  background: color-mix(in srgb, currentcolor 12.5%, transparent);
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
  line-height: 20px;
  white-space: nowrap;
}

.state-success {
  color: var(--success);
}

.state-primary {
  color: var(--primary);
}

.state-warning {
  color: var(--warning);
}

.state-danger {
  color: var(--danger);
}

td[data-column="name"] {
  font-weight: 600;
}

.details {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 12px 24px;
  margin: 0;
}

.details dt {
  color: var(--muted);
  font-weight: 400;
}

.details dd {
  margin: 0;
  overflow-wrap: anywhere;
}

.page-body form[action],
.setup-code {
  max-width: 720px;
}

.setup-code img {
  border-radius: 12px;
}

.setup-code img + div {
  flex: 1 1 260px;
}

.cell-text {
  display: block;
  max-width: 22em;
}

.card .empty {
  padding: 48px 20px;
}

.empty-symbol {
  display: grid;
  place-items: center;
  width: 64px;
  height: 64px;
  margin-bottom: 16px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--primary) 12.5%, transparent);
  color: var(--primary);
  font-size: 24px;
}

/* A row's menu stays in view while a wide table scrolls. */
tr[data-sa-pk] > td:last-child {
  position: sticky;
  right: 0;
  background: var(--surface);
}

tr[data-sa-pk] > td:last-child:has(.dropdown-menu.show) {
  z-index: 1;
}

@media (width < 576px) {
  .card-header:has(.card-actions) {
    flex-direction: column;
    align-items: stretch;
    gap: 12px;
  }

  .card-header:has(.card-actions) .card-actions {
    margin: 0;
    padding: 0;
  }

  .card-actions .btn-primary {
    flex: 1;
    margin: 0 !important;
  }

  .card-title > form {
    flex: 1;
  }

  .card-footer {
    flex-wrap: wrap;
    gap: 8px;
  }

  .table .checkbox-cell ~ * {
    padding-inline: 6px;
  }

  .cell-text {
    max-width: 10em;
  }

  /* A user's page and the edit forms show these. */
  .checkbox-cell ~ [data-column="username"],
  [data-column="email"],
  [data-column="extension"],
  [data-column="role"],
  [data-column="label"],
  [data-column="route_name"],
  [data-column="kind"],
  [data-column="member_count"],
  [data-column="max_wait_sec"],
  [data-column="overflow_target"] {
    display: none;
  }
}
